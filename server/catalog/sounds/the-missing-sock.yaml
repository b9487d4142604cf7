title:
  en: The Missing Sock
  fr: La chaussette disparue
  es: El calcetín desaparecido
  de: Die verschwundene Socke
  pt: O sumiço da meia
  ja: 消えた靴下
  ko: 사라진 양말
  ar: الجورب المفقود
  hi: लापता मोज़ा
  id: Kaus Kaki yang Hilang
  tr: Kayıp Çorap
mood: chill
category: line
isFree: false
script:
  music:
    style: lounge
    tempo: 84
    key: D dorian
    chords: [1, 4, 1, 5]
  lines:
    - text: Two socks went in. | Only one came out.
      voice: narrator
      pauseMs: 400
    - text: The washing machine | says it saw nothing.
      voice: narrator
      pauseMs: 700
    - text: So why is it shaking?
      voice: narrator
      mood: dramatic
      stopsMusic: true
