title:
  en: World Domination
  fr: La conquête du monde
  es: Dominar el mundo
  de: Weltherrschaft
  pt: Dominar o mundo
  ja: 世界征服
  ko: 세계 정복
  ar: السيطرة على العالم
  hi: दुनिया पर राज
  id: Menguasai Dunia
  tr: Dünyayı Ele Geçirme Planı
mood: funny
category: line
isFree: true
script:
  music:
    style: suspense
    tempo: 92
    key: E harmonic minor
    chords: [1, 6, 4, 5]
    levelDb: -16
  lines:
    - text: Tonight, the world will be mine!
      voice: villain
      pauseMs: 300
    - text: No one can stop me!
      voice: villain
      mood: angry
      pauseMs: 700
    - text: Yes, Mom. | Home by nine.
      voice: villain
      mood: excited
      stopsMusic: true
