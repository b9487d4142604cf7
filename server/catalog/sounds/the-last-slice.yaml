title:
  en: The Last Slice
  fr: La dernière part
  es: La última porción
  de: Das letzte Stück
  pt: A última fatia
  ja: 最後のひと切れ
  ko: 마지막 한 조각
  ar: القطعة الأخيرة
  hi: आख़िरी टुकड़ा
  id: Potongan Terakhir
  tr: Son Dilim
mood: dramatic
category: line
isFree: false
script:
  music:
    style: epic
    tempo: 100
    key: D minor
    chords: [1, 6, 7]
  lines:
    - text: Pizza night. | The last slice is gone.
      voice: trailer
      pauseMs: 250
    - text: I will find who did this.
      voice: trailer
      mood: dramatic
      pauseMs: 550
    - text: Once I finish chewing.
      voice: trailer
      mood: excited
      stopsMusic: true
