title:
  en: The Pudding Case
  fr: L’affaire du flan
  es: El caso del flan
  de: Der Fall Pudding
  pt: O caso do pudim
  ja: プリン事件
  ko: 푸딩 사건
  ar: قضية البودينغ
  hi: पुडिंग का मामला
  id: Kasus Puding
  tr: Puding Vakası
mood: dramatic
category: line
isFree: false
language: ja
script:
  music:
    style: suspense
    tempo: 112
    key: C harmonic minor
    chords: [1, 4, 5, 5]
  lines:
    - text: 私のプリンが消えた。
      voice: anchor
      mood: dramatic
    - text: 絶対に許さない！
      voice: anchor
      mood: angry
      pauseMs: 750
    - text: あ、昨日の夜、|自分で食べたんだった。
      voice: anchor
      stopsMusic: true
