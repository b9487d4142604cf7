title:
  en: King of the Street
  fr: Le roi du quartier
  es: El rey del barrio
  de: König der Straße
  pt: O rei da rua
  ja: 街の帝王
  ko: 거리의 제왕
  ar: ملك الشارع
  hi: मोहल्ले का बादशाह
  id: Raja Jalanan
  tr: Mahallenin Kralı
mood: dramatic
category: rap
isFree: false
script:
  music:
    style: trap
    tempo: 130
    key: C# harmonic minor
    chords: [1, 1, 6, 5]
    breaks: [8, 9]
    levelDb: -8
    lead:
      instrument: music box
      melody: |
        8-5- 3-5- 7-5- 2-5-
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: King of the street. | Boss of the town.
      rhythm: x... x.x. x... .... x... x.x. x... ....
      voice: coach
    - text: Look at my chain. | Look at my crown.
      rhythm: x... x.x. x... .... x... x.x. x... ....
      voice: coach
    - text: What do I fear? | Not much at all.
      rhythm: x... x.x. x... .... x... x.x. x... ....
      voice: coach
    - text: Mom, get in here! | Bug on the wall!
      rhythm: x... x.x. x... .... x... x.x. x... ....
      voice: coach
      mood: excited
