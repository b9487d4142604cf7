title:
  en: Good Luck Today
  fr: Bonne chance pour l’exam
  es: Suerte en el examen
  de: Viel Glück bei der Prüfung
  pt: Boa prova
  ja: テストがんばれ
  ko: 시험 잘 봐
  ar: بالتوفيق في الامتحان
  hi: परीक्षा की शुभकामनाएँ
  id: Semangat Ujiannya
  tr: Sınavda Başarılar
mood: funny
category: greeting
isFree: false
script:
  music:
    style: epic
    tempo: 96
    key: Bb major
    chords: [1, 5, 6, 4]
  lines:
    - text: Good luck on your test.
      voice: trailer
      pauseMs: 350
    - text: The answers are in your head.
      voice: trailer
      pauseMs: 700
    - text: Somewhere behind | nine hundred songs.
      voice: narrator
      stopsMusic: true
