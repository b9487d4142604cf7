title:
  en: Lights Out
  fr: Extinction des feux
  es: A dormir
  de: Licht aus
  pt: Hora de dormir
  ja: そろそろおやすみ
  ko: 이제 불 끄자
  ar: حان وقت النوم
  hi: अब सो जाओ
  id: Waktunya Tidur
  tr: Işıklar Sönsün
mood: chill
category: greeting
isFree: false
script:
  music:
    style: lo-fi
    tempo: 70
    key: Eb major
    chords: [4, 3, 2, 1]
    levelDb: -15
  lines:
    - text: Good night, my friend.
      voice: anchor
      pauseMs: 450
    - text: Close your eyes. | Put down the phone.
      voice: anchor
      pauseMs: 800
    - text: See you online in two minutes.
      voice: anchor
      mood: excited
      stopsMusic: true
