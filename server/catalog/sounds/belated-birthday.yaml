title:
  en: Belated Birthday
  fr: Anniversaire en retard
  es: Feliz cumple atrasado
  de: Alles Gute nachträglich
  pt: Parabéns atrasado
  ja: 遅れておめでとう
  ko: 늦은 생일 축하
  ar: تهنئة متأخرة
  hi: देर से जन्मदिन मुबारक
  id: Ucapan Ultah Telat
  tr: Geç Kalmış Kutlama
mood: sassy
category: greeting
isFree: true
script:
  music:
    style: lounge
    tempo: 112
    key: F major
    chords: [1, 6, 2, 5]
    levelDb: -14
  lines:
    - text: Happy birthday, darling!
      voice: diva
      mood: excited
      pauseMs: 350
    - text: I did not forget. | I let the others go first.
      voice: diva
      pauseMs: 650
    - text: For three weeks.
      voice: diva
      stopsMusic: true
