title:
  en: You Came Back!
  fr: Te revoilà !
  es: ¡Volviste!
  de: Du bist wieder da!
  pt: Você voltou!
  ja: おかえりワン！
  ko: 돌아왔구나, 멍!
  ar: لقد عدتِ!
  hi: तुम लौट आईं!
  id: Kamu Pulang!
  tr: Geri Döndün!
mood: sweet
category: duet
isFree: false
script:
  music:
    style: playful
    tempo: 124
    key: A major
    chords: [1, 5, 6, 4]
    levelDb: -15
  lines:
    - text: Hello! Who's a good dog?
      voice: anchor
      speaker: A
      pauseMs: 250
    - text: You came back! | It has been so many years!
      voice: hype
      mood: excited
      speaker: B
      pauseMs: 250
    - text: I was so brave. | I only ate one shoe.
      voice: hype
      speaker: B
      pauseMs: 450
    - text: I just took out the trash.
      voice: anchor
      mood: sarcastic
      speaker: A
      pauseMs: 700
    - text: The trash got a walk?
      voice: hype
      mood: sad
      speaker: B
      stopsMusic: true
