title:
  en: Here for the Dog
  fr: Là pour le chien
  es: Vine por el perro
  de: Nur wegen des Hundes hier
  pt: Vim pelo cachorro
  ja: お目当ては犬
  ko: 강아지 보러 왔어
  ar: جئت من أجل الكلب
  hi: मैं तो डॉगी से मिलने आया
  id: Datang Demi Anjingnya
  tr: Köpek İçin Geldim
mood: sweet
category: party
isFree: false
script:
  music:
    style: rock
    tempo: 126
    key: E major
    chords: [1, 1, 4, 5, 6, 4, 5]
    breaks: [7]
    levelDb: -8
    lead:
      instrument: overdriven guitar
      melody: |
        1-1- 3-5- 6-5- 3-2-
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: What a party!
      rhythm: x... x... x... ....
      voice: narrator
    - text: Lights and fog!
      rhythm: x... x... x... ....
      voice: narrator
    - text: Ninety people!
      rhythm: x... .... x... ....
      voice: narrator
    - text: Dance! Dance! Dance!
      rhythm: x... x... x... ....
      voice: narrator
      mood: excited
    - text: Where am I?
      rhythm: x... x... x... ....
      voice: narrator
    - text: Floor. With the dog.
      rhythm: x... ..x. x.x. ....
      voice: narrator
