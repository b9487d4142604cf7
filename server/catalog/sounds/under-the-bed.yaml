title:
  en: Under the Bed
  fr: Sous le lit
  es: Debajo de la cama
  de: Unterm Bett
  pt: Debaixo da cama
  ja: ベッドの下の怪物
  ko: 침대 밑 괴물
  ar: تحت السرير
  hi: पलंग के नीचे
  id: Di Kolong Kasur
  tr: Yatağın Altında
mood: dramatic
category: duet
isFree: false
script:
  music:
    style: suspense
    tempo: 80
    key: F minor
    chords: [1, 6, 1, 5]
    levelDb: -16
  lines:
    - text: I am the monster under your bed.
      voice: narrator
      speaker: A
    - text: Are you going to eat me?
      voice: bestie
      speaker: B
      pauseMs: 450
    - text: No. I am moving out.
      voice: narrator
      speaker: A
      pauseMs: 400
    - text: There is an old sandwich down here.
      voice: narrator
      speaker: A
      pauseMs: 700
    - text: And it just said hello.
      voice: narrator
      speaker: A
      stopsMusic: true
