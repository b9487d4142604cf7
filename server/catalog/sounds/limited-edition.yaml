title:
  en: Limited Edition
  fr: Édition limitée
  es: Edición limitada
  de: Limitierte Auflage
  pt: Edição limitada
  ja: 限定モデル
  ko: 한정판
  ar: إصدار محدود
  hi: लिमिटेड एडिशन
  id: Edisi Terbatas
  tr: Özel Tasarım
mood: sweet
category: rap
isFree: false
script:
  music:
    style: reggaeton
    tempo: 90
    key: B minor
    chords: [1, 6, 3, 7, 1]
    breaks: [5]
    kit: electronic
    levelDb: -5
    lead:
      instrument: marimba
      melody: |
        5..5 ..3. 8..7 ..5.
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: Brand new look | from head to toe
      rhythm: x.x. x.x. x.x. x...
      voice: hype
    - text: Heads will turn | each time I go
      rhythm: x.x. x.x. x.x. x...
      voice: hype
    - text: One of one, | you can't buy that
      rhythm: x.x. x.x. x.x. x...
      voice: hype
    - text: Grandma made it. | And the hat.
      rhythm: x... x.x. x.x. x...
      voice: hype
