title:
  en: Just a Leak
  fr: Juste une fuite
  es: Solo es una fuga
  de: Nur ein Leck
  pt: É só um vazamento
  ja: ただの水漏れ
  ko: 그냥 누수야
  ar: مجرد تسريب
  hi: बस लीकेज है
  id: Cuma Bocor
  tr: Sadece Sızıntı
mood: sweet
category: reaction
isFree: false
script:
  lines:
    - text: I'm not crying.
      voice: robot
      pauseMs: 400
    - text: It's a leak.
      voice: robot
      mood: sad
