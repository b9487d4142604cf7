title:
  en: Smart Alarm
  fr: Réveil intelligent
  es: Alarma inteligente
  de: Schlauer Wecker
  pt: Despertador inteligente
  ja: 賢すぎる目覚まし
  ko: 너무 똑똑한 알람
  ar: المنبّه الذكي
  hi: समझदार अलार्म
  id: Alarm Pintar
  tr: Akıllı Alarm
mood: sassy
category: duet
isFree: false
script:
  lines:
    - text: Computer, wake me up at six. | I'm going for a run.
      voice: anchor
      speaker: A
    - text: Ha. Ha. Ha.
      voice: robot
      speaker: B
    - text: I am serious!
      voice: anchor
      mood: angry
      speaker: A
      pauseMs: 450
    - text: Sorry. Alarm set for six.
      voice: robot
      speaker: B
      pauseMs: 550
    - text: Real alarm set for noon.
      voice: robot
      speaker: B
