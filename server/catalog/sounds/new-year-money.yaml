title:
  en: New Year Money
  fr: Mes étrennes
  es: El dinero de Año Nuevo
  de: Das Neujahrsgeld
  pt: O dinheiro do Ano-Novo
  ja: お年玉のゆくえ
  ko: 세뱃돈의 행방
  ar: أين العيدية؟
  hi: शगुन के पैसे
  id: Uang Tahun Baru
  tr: Bayram Harçlığı
mood: funny
category: line
isFree: false
language: ko
script:
  music:
    style: playful
    tempo: 104
    key: Bb major
    chords: [1, 4, 2, 5]
    levelDb: -15
  lines:
    - text: 엄마, 맡아 준 | 내 세뱃돈 어디 있어?
      voice: anchor
      pauseMs: 400
    - text: 십 년이나 모았잖아!
      voice: anchor
      mood: excited
      pauseMs: 700
    - text: 아, 내가 다 먹었어? | 밥으로?
      voice: anchor
      mood: sad
      stopsMusic: true
