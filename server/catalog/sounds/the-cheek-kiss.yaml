title:
  en: The Cheek Kiss
  fr: La bise
  es: El beso en la mejilla
  de: Küsschen links, Küsschen rechts
  pt: O beijinho no rosto
  ja: ほっぺのあいさつ
  ko: 볼 인사
  ar: قبلة التحية
  hi: गाल वाला नमस्ते
  id: Cipika-Cipiki
  tr: Yanaktan Öpüşme
mood: sweet
category: line
isFree: false
language: fr
script:
  music:
    style: romantic
    tempo: 96
    key: A major
    chords: [1, 6, 2, 5]
    levelDb: -15
  lines:
    - text: Je voulais juste lui faire la bise.
      voice: narrator
      pauseMs: 400
    - text: J’ai visé à gauche. | Elle aussi.
      voice: narrator
      mood: dramatic
      pauseMs: 750
    - text: Bref, on se marie en juin.
      voice: narrator
      stopsMusic: true
