title:
  en: My One Move
  fr: Mon seul pas de danse
  es: Mi único paso
  de: Mein einziger Move
  pt: Meu único passinho
  ja: 持ち技はひとつ
  ko: 춤은 이거 하나
  ar: حركتي الوحيدة
  hi: मेरा इकलौता स्टेप
  id: Jurus Andalan
  tr: Tek Figürüm
mood: sassy
category: party
isFree: false
script:
  music:
    style: funk
    tempo: 112
    key: Bb mixolydian
    chords: [1, 1, 4, 4, 1, 1, 5]
    breaks: [7]
    kit: jazz
    levelDb: -4
    lead:
      instrument: alto sax
      melody: |
        5-.7 8-.. 7-5- 4-5-
        .... .... .... ....
        8-.8 .6.4 6-8- ....
        .... .... .... ....
        8-.8 .7.5 7-8- ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: Watch this move.
      rhythm: x... x... x... .... .... .... .... ....
      voice: diva
    - text: Now the other side.
      rhythm: x.x. x... x... .... .... .... .... ....
      voice: diva
    - text: You want more?
      rhythm: x... x... x... ....
      voice: diva
    - text: There's no more.
      rhythm: x... x... x... ....
      voice: diva
