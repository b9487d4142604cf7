title:
  en: One Percent
  fr: Un pour cent
  es: Uno por ciento
  de: Ein Prozent
  pt: Um por cento
  ja: 残り1パーセント
  ko: 배터리 1퍼센트
  ar: واحد بالمئة
  hi: एक प्रतिशत
  id: Satu Persen
  tr: Yüzde Bir
mood: hype
category: rap
isFree: true
script:
  music:
    style: boom-bap
    tempo: 92
    key: A minor
    chords: [1, 1, 6, 4, 5]
    breaks: [5]
    lead:
      instrument: vibraphone
      melody: |
        5-.5 ..3- 4-3- 1---
        .... .... .... ....
        .... .... .... ..3-
        .... .... .... ..4-
        .... .... .... ....
  rap:
    - text: One percent and I feel no fear
      rhythm: x.x. ..xx x.x. x...
      voice: hype
    - text: No plug, no cord, | no charger here
      rhythm: x.x. x.x. x.x. .x..
      voice: hype
    - text: This phone's tough, | it is built to last
      rhythm: x.x. x.xx x..x x...
      voice: hype
    - text: It died. | Well, that was fast.
      rhythm: .xx. ..x. x.x. x...
      voice: hype
      mood: sarcastic
