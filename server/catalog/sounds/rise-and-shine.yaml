title:
  en: Rise and Shine
  fr: Debout là-dedans
  es: ¡Arriba, campeón!
  de: Raus aus den Federn
  pt: Bom dia, campeão
  ja: 起きろ、チャンピオン
  ko: 기상, 챔피언!
  ar: انهض يا بطل
  hi: उठो, चैंपियन
  id: Bangun, Juara!
  tr: Kalk Bakalım Şampiyon
mood: hype
category: greeting
isFree: false
script:
  music:
    style: funk
    tempo: 118
    key: D major
    chords: [1, 4, 1, 5]
    levelDb: -15
  lines:
    - text: Good morning, champion!
      voice: coach
      mood: excited
      pauseMs: 300
    - text: The sun is up! | The birds are singing!
      voice: coach
      pauseMs: 650
    - text: Easy for them. | They don't have math.
      voice: coach
      mood: sarcastic
      stopsMusic: true
