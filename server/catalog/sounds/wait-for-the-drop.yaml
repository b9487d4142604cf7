title:
  en: Wait for the Drop
  fr: Attends le drop
  es: Espera el subidón
  de: Warte auf den Drop
  pt: Espera o drop
  ja: 落ちるまで待って
  ko: 드롭을 기다려
  ar: انتظر لحظة السقوط
  hi: ड्रॉप का इंतज़ार
  id: Tunggu Drop-nya
  tr: Düşüşü Bekle
mood: dramatic
category: party
isFree: false
script:
  music:
    style: drum-and-bass
    tempo: 168
    key: G minor
    chords: [1, 1, 6, 7]
    breaks: [8, 9, 10, 11]
    levelDb: -5
    lead:
      instrument: lead 2 (sawtooth)
      melody: |
        1.1. 3.1. 5.4. 3.2.
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: Here comes the drop!
      rhythm: x... x... x... x... .... .... .... ....
      voice: trailer
      mood: excited
    - text: Hands in the air!
      rhythm: x... x... x... x... .... .... .... ....
      voice: trailer
      mood: excited
    - text: Three! Two! One!
      rhythm: x... .... x... .... x... .... .... ....
      voice: trailer
      mood: excited
    - text: Oh.
      rhythm: .... .... .... .... x... .... .... ....
      voice: trailer
    - text: That was my ice cream.
      rhythm: x... x... x... x... .... x... .... ....
      voice: trailer
