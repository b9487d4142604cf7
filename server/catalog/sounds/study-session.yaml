title:
  en: Study Session
  fr: Révisions intensives
  es: Sesión de estudio
  de: Lernmarathon
  pt: Maratona de estudos
  ja: 猛勉強の成果
  ko: 열공의 결과
  ar: جلسة مذاكرة
  hi: ज़ोरदार पढ़ाई
  id: Belajar Mati-matian
  tr: Ders Maratonu
mood: hype
category: comedy
isFree: false
script:
  music:
    style: rock
    tempo: 132
    key: A mixolydian
    chords: [1, 7, 4, 1]
    levelDb: -15
  lines:
    - text: Three hours of studying!
      voice: coach
      mood: excited
      pauseMs: 300
    - text: No breaks! | No excuses!
      voice: coach
      mood: angry
      pauseMs: 350
    - text: And look at the result!
      voice: coach
      pauseMs: 700
    - text: The title has a shadow.
      voice: coach
      stopsMusic: true
