title:
  en: Morning Routine
  fr: Routine du matin
  es: Rutina de mañana
  de: Morgenroutine
  pt: Rotina matinal
  ja: モーニングルーティン
  ko: 모닝 루틴
  ar: روتين الصباح
  hi: सुबह का रूटीन
  id: Rutinitas Pagi
  tr: Sabah Rutini
mood: chill
category: rap
isFree: false
script:
  music:
    style: lo-fi
    tempo: 82
    key: F major
    chords: [2, 5, 1, 6, 4]
    breaks: [5]
    levelDb: -5
    lead:
      instrument: electric piano 1
      melody: |
        6-5- 3--- 2-3- 5---
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: Up at five | to beat the sun
      rhythm: x.x. x.x. x.x. x...
      voice: narrator
    - text: Ice cold bath, | a ten mile run
      rhythm: x.x. x.x. x.x. x...
      voice: narrator
    - text: Read a book | and baked some bread
      rhythm: x.x. x.x. x.x. x...
      voice: narrator
    - text: What a dream. | I'm in bed.
      rhythm: x.x. x... x.x. x...
      voice: narrator
