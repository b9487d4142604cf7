title:
  en: First Contact
  fr: Premier contact
  es: Primer contacto
  de: Erstkontakt
  pt: Primeiro contato
  ja: 未知との初対面
  ko: 외계인과의 첫 만남
  ar: الاتصال الأول
  hi: पहला संपर्क
  id: Kontak Pertama
  tr: İlk Temas
mood: dramatic
category: line
isFree: false
script:
  music:
    style: suspense
    tempo: 104
    key: B minor
    chords: [1, 1, 6, 5]
    levelDb: -14
  lines:
    - text: Captain, there is life on that planet.
      voice: anchor
      pauseMs: 350
    - text: And it has seen us.
      voice: anchor
      mood: dramatic
      pauseMs: 700
    - text: It turned off the lights. | It's pretending nobody's home.
      voice: anchor
      stopsMusic: true
