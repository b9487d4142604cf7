title:
  en: On the Way Back
  fr: On l’achètera au retour
  es: A la vuelta lo compramos
  de: Auf dem Rückweg
  pt: Na volta a gente compra
  ja: 帰りに買おうね
  ko: 올 때 사 줄게
  ar: نشتريه في طريق العودة
  hi: लौटते वक़्त ले लेंगे
  id: Nanti Pulangnya Beli
  tr: Dönüşte Alırız
mood: dramatic
category: line
isFree: false
language: pt
script:
  music:
    style: romantic
    tempo: 80
    key: D minor
    chords: [1, 4, 7, 3]
    levelDb: -15
  lines:
    - text: 'Minha mãe prometeu: | na volta a gente compra.'
      voice: narrator
      pauseMs: 400
    - text: Já faz doze anos.
      voice: narrator
      mood: sad
      pauseMs: 700
    - text: Mãe, a gente ainda tá indo?
      voice: narrator
      stopsMusic: true
