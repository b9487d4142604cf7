title:
  en: We Won!
  fr: On a gagné !
  es: ¡Ganamos!
  de: Gewonnen!
  pt: Ganhamos!
  ja: 勝ったぞ！
  ko: 이겼다!
  ar: فزنا!
  hi: हम जीत गए!
  id: Kita Menang!
  tr: Kazandık!
mood: hype
category: reaction
isFree: false
script:
  lines:
    - text: Yes! We won!
      voice: hype
      mood: excited
      pauseMs: 500
    - text: Which team are we?
      voice: hype
