title:
  en: Full Marks
  fr: Vingt sur vingt
  es: Nota perfecta
  de: Volle Punktzahl
  pt: Nota máxima
  ja: 100点満点
  ko: 백 점 만점
  ar: العلامة الكاملة
  hi: शर्मा जी का बेटा
  id: Nilai Seratus
  tr: Tam Puan
mood: funny
category: line
isFree: false
language: hi
script:
  music:
    style: playful
    tempo: 112
    key: C# mixolydian
    chords: [1, 7, 4, 1]
    levelDb: -15
  lines:
    - text: पापा, सौ में से सौ आए हैं!
      voice: hype
      pauseMs: 350
    - text: अब तो खुश हो ना?
      voice: hype
      pauseMs: 750
    - text: क्या? शर्मा जी के बेटे के | एक सौ एक?
      voice: hype
      mood: sad
      stopsMusic: true
