title:
  en: The Haircut
  fr: La coupe de cheveux
  es: El corte de pelo
  de: Frisch vom Friseur
  pt: O corte de cabelo
  ja: 散髪のあとで
  ko: 머리 자른 날
  ar: قصة الشعر
  hi: नया हेयरकट
  id: Habis Potong Rambut
  tr: Berberden Sonra
mood: funny
category: comedy
isFree: false
script:
  lines:
    - text: The barber asked if I like it.
      voice: narrator
      pauseMs: 350
    - text: I said, I love it! | I even left a tip!
      voice: narrator
      mood: excited
      pauseMs: 700
    - text: Anyway, I live in this hat now.
      voice: narrator
      mood: sad
