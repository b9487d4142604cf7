title:
  en: Kitchen Disco
  fr: Disco dans la cuisine
  es: Disco en la cocina
  de: Küchendisco
  pt: Disco na cozinha
  ja: キッチン・ディスコ
  ko: 주방 디스코
  ar: ديسكو المطبخ
  hi: किचन डिस्को
  id: Disko Dapur
  tr: Mutfak Diskosu
mood: hype
category: party
isFree: true
script:
  music:
    style: disco
    tempo: 120
    key: E dorian
    chords: [1, 4, 1, 4, 3, 7, 4, 5]
    bars: 8
    breaks: [6]
    lead:
      instrument: brass section
      melody: |
        5-.5 .7.8 --.. 7-5-
        6--- ..4- 6-8- ....
        5-.5 .7.8 --.. 9-8-
        6--- ---- .... 4-5-
        7-.7 .5.3 --.. 5-7-
        9--- --7- 4--- ....
        8-.8 .6.4 --.. 6-8-
        9--9 --7- 5-7- 9-7-
