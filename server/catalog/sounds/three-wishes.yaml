title:
  en: Three Wishes
  fr: Trois vœux
  es: Tres deseos
  de: Drei Wünsche
  pt: Três desejos
  ja: 3つの願い
  ko: 세 가지 소원
  ar: ثلاث أمنيات
  hi: तीन ख़्वाहिशें
  id: Tiga Permintaan
  tr: Üç Dilek
mood: funny
category: duet
isFree: true
script:
  music:
    style: playful
    tempo: 100
    key: E phrygian dominant
    chords: [1, 2, 1, 7]
    levelDb: -15
  lines:
    - text: I am the genie. | You have three wishes.
      voice: trailer
      speaker: A
    - text: Wow! Say that again!
      voice: anchor
      mood: excited
      speaker: B
    - text: You have two wishes.
      voice: trailer
      speaker: A
      pauseMs: 450
    - text: What? Tell me you're joking!
      voice: anchor
      mood: angry
      speaker: B
      pauseMs: 500
    - text: I'm joking. | One wish.
      voice: trailer
      speaker: A
      pauseMs: 450
    - text: Hey, wait!
      voice: anchor
      mood: angry
      speaker: B
      pauseMs: 700
    - text: Waiting. | Have a nice day.
      voice: trailer
      speaker: A
      stopsMusic: true
