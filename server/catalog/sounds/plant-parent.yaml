title:
  en: Plant Parent
  fr: La main verte
  es: Mano para las plantas
  de: Grüner Daumen
  pt: Pai de planta
  ja: うちの観葉植物
  ko: 식집사
  ar: نبتتي المدللة
  hi: मेरा प्यारा पौधा
  id: Tanaman Kesayangan
  tr: Bitki Babası
mood: chill
category: rap
isFree: false
script:
  music:
    style: afrobeats
    tempo: 100
    key: Ab major
    chords: [1, 4, 6, 5, 4]
    breaks: [5]
    kit: brush
    levelDb: -5
    lead:
      instrument: kalimba
      melody: |
        5.3. .5.8 ..6. 5.3.
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: Got a plant, | I raised him right
      rhythm: x.x. x.x. x.x. x...
      voice: narrator
    - text: Gave him love | and gave him light
      rhythm: x.x. x.x. x.x. x...
      voice: narrator
    - text: Two whole years, | he looks fantastic
      rhythm: x.x. x.x. x.x. ....
      voice: narrator
    - text: Read the tag. | He is plastic.
      rhythm: x.x. x... x.x. x... .... .... .... ....
      voice: narrator
