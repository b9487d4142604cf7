title:
  en: Forbidden Love
  fr: Amour interdit
  es: Amor prohibido
  de: Verbotene Gefühle
  pt: Amor proibido
  ja: 禁断の恋
  ko: 금지된 사랑
  ar: حب ممنوع
  hi: अधूरा इश्क़
  id: Cinta Terlarang
  tr: İmkânsız Aşk
mood: sweet
category: line
isFree: false
script:
  music:
    style: romantic
    tempo: 76
    key: Eb major
    chords: [1, 6, 4, 5]
  lines:
    - text: They want to keep us apart, my love.
      voice: diva
      pauseMs: 350
    - text: But I will come back to you tonight.
      voice: diva
      pauseMs: 700
    - text: Wait for me, | my sweet, warm bed.
      voice: anchor
      stopsMusic: true
