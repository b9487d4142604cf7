title:
  en: Sunday Rebel
  fr: Rebelle du dimanche
  es: Rebelde de domingo
  de: Sonntagsrebell
  pt: Rebelde de domingo
  ja: 日曜日の反逆者
  ko: 일요일의 반항아
  ar: متمرد يوم الأحد
  hi: रविवार का बाग़ी
  id: Pemberontak Hari Minggu
  tr: Pazar Asisi
mood: sassy
category: line
isFree: false
language: de
script:
  music:
    style: rock
    tempo: 112
    key: E minor
    chords: [1, 1, 6, 7]
    levelDb: -16
  lines:
    - text: Ich bin ein Rebell.
      voice: trailer
      pauseMs: 350
    - text: Ich habe Staub gesaugt. | An einem Sonntag!
      voice: trailer
      pauseMs: 700
    - text: Ohne Strom natürlich. | Wegen der Nachbarn.
      voice: narrator
      stopsMusic: true
