title:
  en: And If I Find It?
  fr: Et si je le trouve ?
  es: ¿Y si voy y lo encuentro?
  de: Und wenn ich es finde?
  pt: E se eu achar?
  ja: お母さんが見つけたら？
  ko: 엄마가 찾으면 어쩔래?
  ar: وإن وجدتُه أنا؟
  hi: अगर मुझे मिल गया तो?
  id: Kalau Ibu Ketemu, Awas!
  tr: Ya Gelip Bulursam?
mood: dramatic
category: line
isFree: false
language: es
script:
  music:
    style: suspense
    tempo: 100
    key: E phrygian dominant
    chords: [1, 2, 3, 2]
    levelDb: -15
  lines:
    - text: ¡Mamá, no está! | ¡Ya busqué bien!
      voice: hype
      pauseMs: 350
    - text: ¿Y si voy yo y lo encuentro?
      voice: anchor
      mood: angry
      pauseMs: 750
    - text: Oigo pasos. | Fue un placer, amigos.
      voice: hype
      mood: sad
      stopsMusic: true
