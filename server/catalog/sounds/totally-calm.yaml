title:
  en: Totally Calm
  fr: Parfaitement calme
  es: Calma total
  de: Völlig ruhig
  pt: Calma total
  ja: 完全に冷静
  ko: 완전 침착해
  ar: هدوء تام
  hi: बिल्कुल शांत
  id: Tenang Sekali
  tr: Gayet Sakinim
mood: sassy
category: reaction
isFree: true
script:
  lines:
    - text: I am not jealous.
      voice: diva
      pauseMs: 350
    - text: Who is she?
      voice: diva
      mood: angry
