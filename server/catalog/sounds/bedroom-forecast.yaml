title:
  en: Bedroom Forecast
  fr: La météo de ma chambre
  es: El tiempo en mi cuarto
  de: Das Wetter im Zimmer
  pt: Previsão do tempo no quarto
  ja: 部屋の天気予報
  ko: 내 방 일기예보
  ar: نشرة طقس غرفتي
  hi: मेरे कमरे का मौसम
  id: Prakiraan Cuaca Kamar
  tr: Odamda Hava Durumu
mood: funny
category: comedy
isFree: false
script:
  music:
    style: news
    tempo: 116
    key: D major
    chords: [1, 4, 5, 1]
    levelDb: -14
  lines:
    - text: And now, the weather in my room.
      voice: anchor
      pauseMs: 350
    - text: Heavy laundry, | with a chance of plates.
      voice: anchor
      pauseMs: 600
    - text: The floor was last seen in March.
      voice: anchor
      stopsMusic: true
