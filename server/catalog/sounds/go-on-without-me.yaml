title:
  en: Go On Without Me
  fr: Continuez sans moi
  es: Sigan sin mí
  de: Geht ohne mich weiter
  pt: Sigam sem mim
  ja: 俺を置いて先に行け
  ko: 날 두고 먼저 가
  ar: أكملوا من دوني
  hi: मुझे छोड़कर आगे बढ़ो
  id: Lanjutlah Tanpaku
  tr: Bensiz Devam Edin
mood: dramatic
category: line
isFree: false
script:
  music:
    style: romantic
    tempo: 72
    key: G minor
    chords: [1, 6, 4, 5]
  lines:
    - text: Go on without me.
      voice: coach
      mood: sad
      pauseMs: 400
    - text: Tell my family | I fought to the end.
      voice: coach
      mood: dramatic
      pauseMs: 750
    - text: What do you mean, | that was the warm-up?
      voice: coach
      mood: excited
      stopsMusic: true
