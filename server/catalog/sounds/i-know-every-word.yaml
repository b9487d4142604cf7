title:
  en: I Know Every Word
  fr: Je la connais par cœur
  es: Me la sé entera
  de: Ich kann den Text
  pt: Sei a letra toda
  ja: 歌詞は完璧
  ko: 가사 다 알아
  ar: أحفظها كلمة كلمة
  hi: पूरा गाना याद है
  id: Hafal Semua Liriknya
  tr: Sözleri Ezberimde
mood: funny
category: party
isFree: false
script:
  music:
    style: afrobeats
    tempo: 108
    key: C major
    chords: [1, 5, 6, 4]
    kit: brush
    levelDb: -8
    lead:
      instrument: steel drums
      melody: |
        3.5. .8.5 ..6. 5.3.
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: This is my song!
      rhythm: x.x. x.x. .... ....
      voice: anchor
      mood: excited
    - text: I know every word!
      rhythm: x.x. x... x... ....
      voice: anchor
      mood: excited
    - text: Something, something, baby!
      rhythm: x... x... x... ....
      voice: anchor
    - text: Something, something, bird!
      rhythm: x... x... x... ....
      voice: anchor
    - text: La la la la, heart!
      rhythm: x.x. x.x. x... ....
      voice: anchor
      mood: sing-song
    - text: Oops, not this part.
      rhythm: x... x.x. .x.. ....
      voice: anchor
