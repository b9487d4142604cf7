title:
  en: The Chosen One
  fr: L’élu
  es: El elegido
  de: Der Auserwählte
  pt: O escolhido
  ja: 選ばれし者
  ko: 선택받은 자
  ar: المختار
  hi: चुना हुआ योद्धा
  id: Sang Terpilih
  tr: Seçilmiş Kişi
mood: dramatic
category: line
isFree: true
script:
  music:
    style: epic
    tempo: 88
    key: C minor
    chords: [1, 6, 3, 7]
    levelDb: -16
  lines:
    - text: After a thousand years, | destiny finally called me.
      voice: narrator
      pauseMs: 300
    - text: It was an unknown number.
      voice: narrator
      pauseMs: 650
    - text: So I let it ring.
      voice: narrator
      stopsMusic: true
