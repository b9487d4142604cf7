title:
  en: Group Project
  fr: Travail de groupe
  es: Trabajo en grupo
  de: Gruppenarbeit
  pt: Trabalho em grupo
  ja: グループ課題
  ko: 조별 과제
  ar: مشروع جماعي
  hi: ग्रुप प्रोजेक्ट
  id: Kerja Kelompok
  tr: Grup Ödevi
mood: sassy
category: rap
isFree: true
script:
  music:
    style: funk
    tempo: 96
    key: G dorian
    chords: [1, 1, 4, 1, 4]
    breaks: [5]
    levelDb: -8
    lead:
      instrument: muted trumpet
      melody: |
        8-.7 5-.. 4-5- 7-8-
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: Wrote the notes | and drew the chart
      rhythm: x.x. x.x. x.x. x...
      voice: anchor
    - text: Did the math | and did the art
      rhythm: x.x. x.x. x.x. x...
      voice: anchor
    - text: Team of four, | we won today
      rhythm: x.x. x.x. x.x. ....
      voice: anchor
    - text: Nice to meet you, | by the way.
      rhythm: x.x. x.x. x.x. x...
      voice: anchor
      mood: sarcastic
