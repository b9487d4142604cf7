title:
  en: Good Night, Brain
  fr: Bonne nuit, cerveau
  es: Buenas noches, cerebro
  de: Gute Nacht, Gehirn
  pt: Boa noite, cérebro
  ja: おやすみ、脳みそ
  ko: 잘 자, 뇌야
  ar: تصبح على خير يا عقلي
  hi: सो जा, दिमाग़
  id: Selamat Tidur, Otak
  tr: İyi Geceler Beynim
mood: chill
category: duet
isFree: false
script:
  music:
    style: romantic
    tempo: 66
    key: Db major
    chords: [1, 4, 1, 5]
    levelDb: -16
  lines:
    - text: Good night, brain.
      voice: narrator
      speaker: A
      pauseMs: 450
    - text: Good night! | Remember when you called | the teacher Mom?
      voice: bestie
      speaker: B
      pauseMs: 450
    - text: That was six years ago. | Everyone forgot.
      voice: narrator
      mood: angry
      speaker: A
      pauseMs: 400
    - text: You're right. Sleep well.
      voice: bestie
      speaker: B
      pauseMs: 700
    - text: She didn't.
      voice: bestie
      speaker: B
      stopsMusic: true
