title:
  en: Get Well, Old Enemy
  fr: Guéris vite, vieil ennemi
  es: Mejórate, viejo enemigo
  de: Gute Besserung, Erzfeind
  pt: Melhoras, velho inimigo
  ja: 宿敵よ、お大事に
  ko: 얼른 나아라, 숙적
  ar: سلامتك يا عدوّي اللدود
  hi: जल्दी ठीक हो जा, दुश्मन
  id: Cepat Sembuh, Musuhku
  tr: Geçmiş Olsun Ezeli Düşman
mood: sweet
category: greeting
isFree: false
script:
  music:
    style: suspense
    tempo: 84
    key: A harmonic minor
    chords: [1, 4, 5, 1]
    levelDb: -17
  lines:
    - text: Get well soon, my old enemy.
      voice: villain
      pauseMs: 350
    - text: Only I may ruin your week.
      voice: villain
      mood: angry
      pauseMs: 750
    - text: I made you soup.
      voice: villain
      stopsMusic: true
