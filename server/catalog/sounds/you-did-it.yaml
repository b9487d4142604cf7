title:
  en: You Did It!
  fr: Tu l’as fait !
  es: ¡Lo lograste!
  de: Du hast es geschafft!
  pt: Você conseguiu!
  ja: 速報、おめでとう！
  ko: 속보, 해냈다!
  ar: لقد فعلتها!
  hi: तुमने कर दिखाया!
  id: Kamu Berhasil!
  tr: Başardın!
mood: hype
category: greeting
isFree: true
script:
  music:
    style: news
    tempo: 124
    key: C major
    chords: [1, 5, 4, 5]
    levelDb: -14
  lines:
    - text: Breaking news! | You did it!
      voice: anchor
      mood: excited
      pauseMs: 350
    - text: Your family is proud. | Your friends are cheering.
      voice: anchor
      pauseMs: 650
    - text: Scientists cannot explain it.
      voice: anchor
      stopsMusic: true
