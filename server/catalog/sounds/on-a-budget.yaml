title:
  en: On a Budget
  fr: Budget serré
  es: Modo ahorro
  de: Auf Sparkurs
  pt: Modo economia
  ja: 節約中
  ko: 절약 중
  ar: خطة التوفير
  hi: बचत चालू है
  id: Lagi Hemat
  tr: Tasarruf Modu
mood: sassy
category: comedy
isFree: false
script:
  music:
    style: lounge
    tempo: 108
    key: Bb major
    chords: [1, 6, 2, 5]
    levelDb: -14
  lines:
    - text: I spent no money | for one whole day.
      voice: diva
      pauseMs: 400
    - text: So, as a little reward,
      voice: diva
      pauseMs: 650
    - text: I bought a horse.
      voice: diva
      stopsMusic: true
