title:
  en: Oh, It’s Free?
  fr: Ah, c’est gratuit ?
  es: Ah, ¿es gratis?
  de: Ach, umsonst?
  pt: Ah, é de graça?
  ja: え、タダなの？
  ko: 어, 공짜야?
  ar: آه، مجانًا؟
  hi: अच्छा, मुफ़्त है?
  id: Oh, Gratis?
  tr: Aa, Bedava mı?
mood: funny
category: reaction
isFree: true
script:
  lines:
    - text: No! Never!
      voice: coach
      mood: angry
      pauseMs: 400
    - text: Oh, it's free?
      voice: coach
      mood: excited
