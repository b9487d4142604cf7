title:
  en: Great Plan
  fr: Super plan
  es: Planazo
  de: Toller Plan
  pt: Ótimo plano
  ja: いい計画だね
  ko: 좋은 계획이야
  ar: خطة رائعة
  hi: बढ़िया प्लान
  id: Rencana Bagus
  tr: Harika Plan
mood: sassy
category: reaction
isFree: false
script:
  lines:
    - text: I love that plan!
      voice: bestie
      pauseMs: 450
    - text: I'm not going.
      voice: bestie
      mood: sarcastic
