title:
  en: Anything Is Fine
  fr: Comme tu veux
  es: Lo que tú quieras
  de: Mir ist alles recht
  pt: Tanto faz
  ja: なんでもいいよ
  ko: 아무거나
  ar: أي شيء يناسبني
  hi: कुछ भी चलेगा
  id: Terserah
  tr: Fark Etmez
mood: sassy
category: duet
isFree: false
script:
  lines:
    - text: What do you want to eat?
      voice: narrator
      speaker: A
      pauseMs: 250
    - text: Anything. You pick.
      voice: diva
      speaker: B
      pauseMs: 250
    - text: Tacos?
      voice: narrator
      speaker: A
      pauseMs: 150
    - text: No.
      voice: diva
      speaker: B
      pauseMs: 200
    - text: Noodles?
      voice: narrator
      speaker: A
      pauseMs: 150
    - text: No.
      voice: diva
      speaker: B
      pauseMs: 300
    - text: Then what do you want?
      voice: narrator
      mood: angry
      speaker: A
      pauseMs: 600
    - text: Nothing. | Just most of yours.
      voice: diva
      speaker: B
