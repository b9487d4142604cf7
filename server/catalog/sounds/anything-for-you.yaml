title:
  en: Anything for You
  fr: Tout pour toi
  es: Por ti, lo que sea
  de: Für dich tu ich alles
  pt: Por você, tudo
  ja: 君のためなら
  ko: 널 위해서라면
  ar: أي شيء من أجلك
  hi: तेरे लिए कुछ भी
  id: Apa Pun Demi Kamu
  tr: Senin İçin Her Şey
mood: sweet
category: greeting
isFree: false
script:
  music:
    style: romantic
    tempo: 84
    key: G major
    chords: [1, 5, 6, 4]
    levelDb: -16
  lines:
    - text: You are my best friend.
      voice: bestie
      pauseMs: 350
    - text: I would cross the ocean for you. | I would fight a bear.
      voice: bestie
      mood: dramatic
      pauseMs: 650
    - text: No. Those are my fries.
      voice: bestie
      mood: angry
      stopsMusic: true
