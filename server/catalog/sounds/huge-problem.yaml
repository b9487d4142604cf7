title:
  en: Huge Problem
  fr: Gros problème
  es: Un problemón
  de: Riesenproblem
  pt: Um problemão
  ja: 大問題だ
  ko: 큰일 났네
  ar: مشكلة كبيرة
  hi: बड़ी मुसीबत
  id: Masalah Besar
  tr: Büyük Sorun
mood: chill
category: reaction
isFree: false
script:
  lines:
    - text: Huge problem.
      voice: narrator
      pauseMs: 450
    - text: For future me.
      voice: narrator
