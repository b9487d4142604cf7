title:
  en: Five Minutes Away
  fr: J’arrive dans cinq minutes
  es: A cinco minutos
  de: In fünf Minuten da
  pt: Chego em cinco minutos
  ja: あと5分で着く
  ko: 5분이면 도착
  ar: خمس دقائق وأصل
  hi: बस पाँच मिनट
  id: Lima Menit Lagi
  tr: Beş Dakikaya Oradayım
mood: funny
category: duet
isFree: true
script:
  music:
    style: playful
    tempo: 108
    key: F major
    chords: [1, 4, 2, 5]
  lines:
    - text: Where are you?
      voice: narrator
      mood: angry
      speaker: A
    - text: Five minutes away! | So much traffic!
      voice: bestie
      mood: excited
      speaker: B
    - text: I am outside your house. | I can see you in bed.
      voice: narrator
      mood: sarcastic
      speaker: A
      pauseMs: 800
    - text: Oh, perfect. | Can you bring me breakfast?
      voice: bestie
      speaker: B
      stopsMusic: true
