title:
  en: The Wild Teenager
  fr: L’ado sauvage
  es: El adolescente salvaje
  de: Teenager in freier Wildbahn
  pt: O adolescente selvagem
  ja: 野生の中高生
  ko: 야생의 십 대
  ar: المراهق في البرية
  hi: जंगल का टीनएजर
  id: Remaja di Alam Liar
  tr: Vahşi Doğada Ergen
mood: chill
category: comedy
isFree: true
script:
  music:
    style: playful
    tempo: 92
    key: G major
    chords: [1, 4, 1, 5]
  lines:
    - text: A rare sight. | The teenager leaves its room.
      voice: narrator
      pauseMs: 400
    - text: But wait. | There are guests.
      voice: narrator
      mood: dramatic
      pauseMs: 650
    - text: We will try again in spring.
      voice: narrator
      stopsMusic: true
