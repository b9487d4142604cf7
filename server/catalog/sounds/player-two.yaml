title:
  en: Player Two
  fr: Joueur 2
  es: Jugador dos
  de: Spieler zwei
  pt: Jogador dois
  ja: 2Pの実力
  ko: 2번 플레이어
  ar: اللاعب الثاني
  hi: खिलाड़ी नंबर दो
  id: Pemain Kedua
  tr: İkinci Oyuncu
mood: hype
category: rap
isFree: false
script:
  music:
    style: chiptune
    tempo: 104
    key: D mixolydian
    chords: [1, 7, 4, 1, 5]
    breaks: [5]
    kit: power
    levelDb: -8
    lead:
      instrument: lead 1 (square)
      melody: |
        1358 5358 7-5- 8---
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
        .... .... .... ....
  rap:
    - text: Watch me jump | and watch me spin
      rhythm: x.x. x.x. x.x. x...
      voice: robot
    - text: Ten more rounds, | and ten I win
      rhythm: x.x. x.x. x.x. x...
      voice: robot
    - text: Bow to me, | the king, the pro
      rhythm: x.x. x.x. x.x. x...
      voice: robot
    - text: Mine's not plugged in? | Wait. | Oh no.
      rhythm: x.x. x... x... .... x... .... x.x. ....
      voice: robot
