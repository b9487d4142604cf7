title:
  en: Just One Bite
  fr: Juste une bouchée
  es: Solo un bocado
  de: Nur ein Bissen
  pt: Só uma mordida
  ja: ひと口だけ
  ko: 딱 한 입만
  ar: لقمة واحدة فقط
  hi: बस एक निवाला
  id: Satu Gigitan Saja
  tr: Sadece Bir Lokma
mood: funny
category: line
isFree: false
language: ar
script:
  music:
    style: suspense
    tempo: 96
    key: D phrygian dominant
    chords: [1, 2, 7, 1]
  lines:
    - text: لا يا جدتي، | لقد شبعت!
      spoken: لَا يَا جَدَّتِي، لَقَدْ شَبِعْتْ!
      voice: narrator
      mood: dramatic
    - text: لن آكل لقمة واحدة!
      spoken: لَنْ آكُلَ لُقْمَةً وَاحِدَة!
      voice: narrator
      mood: angry
      pauseMs: 700
    - text: هل هذه كنافة؟ | هاتي الصينية.
      spoken: هَلْ هَذِهِ كُنَافَة؟ هَاتِي الصِّينِيَّة.
      voice: narrator
      mood: excited
      stopsMusic: true
