title:
  en: Dance Class
  fr: Cours de danse
  es: Clase de baile
  de: Tanzstunde
  pt: Aula de dança
  ja: ダンスレッスン
  ko: 댄스 교실
  ar: حصة الرقص
  hi: डांस क्लास
  id: Kelas Dansa
  tr: Dans Dersi
mood: hype
category: party
isFree: true
script:
  music:
    style: house
    tempo: 132.414 # 16 bars and the final chord last 30 s.
    key: F# minor
    chords: [1, 6, 3, 7]
    breaks: [14, 15, 16]
    levelDb: -8
    lead:
      instrument: lead 2 (sawtooth)
      melody: |
        5.5. 8.5. 7.5. 3.4.
        .... .... .... 5.8.
        .... .... .... 7.5.
        .... .... .... 4.2.
        .... .... .... 3.5.
        .... .... .... 5.8.
        .... .... .... 7.5.
        .... .... .... 4.2.
        .... .... .... 3.5.
        .... .... .... 5.8.
        .... .... .... 7.5.
        .... .... .... 4.2.
        .... .... .... 3.5.
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: Wash the window!
      rhythm: x... x... x... ....
      voice: coach
    - text: Drive the bus!
      rhythm: x... x... x... ....
      voice: coach
    - text: Feed the chickens!
      rhythm: x... x... x... ....
      voice: coach
    - text: Look at us!
      rhythm: x... x... x... ....
      voice: coach
      mood: excited
    - text: Climb the ladder!
      rhythm: x... x... x... ....
      voice: coach
    - text: Stir the pot!
      rhythm: x... x... x... ....
      voice: coach
    - text: Taste the soup!
      rhythm: x... x... x... ....
      voice: coach
    - text: Hot, hot, hot!
      rhythm: x... x... x... ....
      voice: coach
      mood: excited
    - text: Row the boat!
      rhythm: x... x... x... ....
      voice: coach
    - text: Catch a bee!
      rhythm: x... x... x... ....
      voice: coach
    - text: Big mistake!
      rhythm: x... x... .... ....
      voice: coach
      mood: excited
    - text: Set it free!
      rhythm: x... x... x... ....
      voice: coach
      mood: excited
    - text: Now freeze!
      rhythm: x... x... .... ....
      voice: coach
      mood: angry
    - text: Don't turn around.
      rhythm: x... x... x... ....
      voice: coach
    - text: Your crush saw that.
      rhythm: x.x. ..x. ..x. ....
      voice: coach
      mood: sarcastic
