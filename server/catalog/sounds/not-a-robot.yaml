title:
  en: Not a Robot
  fr: Je ne suis pas un robot
  es: No soy un robot
  de: Ich bin kein Roboter
  pt: Não sou um robô
  ja: 私はロボットではありません
  ko: 로봇이 아닙니다
  ar: لستُ روبوتًا
  hi: मैं रोबोट नहीं हूँ
  id: Saya Bukan Robot
  tr: Ben Robot Değilim
mood: dramatic
category: comedy
isFree: false
script:
  lines:
    - text: The website asked | if I am a robot.
      voice: robot
      pauseMs: 450
    - text: I said no.
      voice: robot
      pauseMs: 750
    - text: Mother must never find out.
      voice: robot
      mood: sad
