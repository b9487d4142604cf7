title:
  en: Doorstep Goodbye
  fr: Les adieux sur le palier
  es: La despedida eterna
  de: Abschied an der Tür
  pt: A despedida sem fim
  ja: 玄関の長い別れ
  ko: 끝없는 작별 인사
  ar: وداع عند الباب
  hi: दरवाज़े पर विदाई
  id: Pamit Tak Kunjung Usai
  tr: Biz Artık Kalkalım
mood: chill
category: line
isFree: false
language: tr
script:
  music:
    style: lounge
    tempo: 92
    key: A phrygian dominant
    chords: [1, 2, 7, 1]
    levelDb: -15
  lines:
    - text: Misafirler, biz artık kalkalım, dedi.
      voice: anchor
      pauseMs: 400
    - text: Kapıda iki saat vedalaştık.
      voice: anchor
      pauseMs: 750
    - text: Ayakta yoruldular. | Yine çay koydum.
      voice: anchor
      stopsMusic: true
