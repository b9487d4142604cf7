title:
  en: Grand Entrance
  fr: Entrée de star
  es: Entrada triunfal
  de: Großer Auftritt
  pt: Entrada triunfal
  ja: 主役の登場
  ko: 주인공 등장
  ar: دخول مهيب
  hi: धमाकेदार एंट्री
  id: Sang Bintang Tiba
  tr: Görkemli Giriş
mood: dramatic
category: party
isFree: false
script:
  music:
    style: trap
    tempo: 146
    key: F harmonic minor
    chords: [1, 1, 6, 5, 1, 4, 6, 5]
    bars: 8
    breaks: [4]
    lead:
      instrument: brass section
      melody: |
        1--- --1- 3--- 2-1-
        5--- ---- ..5- 6-7-
        8--- --6- 3--- 6-8-
        7--- 5--- 7-7- 7777
        8--- --8- 5--- 3-5-
        6--- --4- 8--- 6---
        6--- --8- 6--- 3---
        5--- --7- 9--- 7---
