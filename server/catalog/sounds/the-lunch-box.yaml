title:
  en: The Lunch Box
  fr: La boîte de maman
  es: La fiambrera de mamá
  de: Mamas Brotdose
  pt: O pote da mãe
  ja: お母さんの弁当箱
  ko: 엄마의 도시락통
  ar: علبة طعام أمي
  hi: मम्मी का टिफ़िन
  id: Kotak Bekal Ibu
  tr: Annemin Saklama Kabı
mood: sweet
category: line
isFree: false
language: id
script:
  music:
    style: romantic
    tempo: 78
    key: F major
    chords: [1, 3, 4, 5]
    levelDb: -15
  lines:
    - text: Aku jatuh dari sepeda.
      voice: narrator
      pauseMs: 350
    - text: Ibu lari sambil teriak, | kamu lecet, sayang?
      voice: narrator
      pauseMs: 750
    - text: Yang dipeluk, | kotak bekalnya.
      voice: narrator
      stopsMusic: true
