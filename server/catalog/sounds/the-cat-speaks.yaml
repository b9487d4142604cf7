title:
  en: The Cat Speaks
  fr: Parole de chat
  es: Habla el gato
  de: Die Katze hat das Wort
  pt: Com a palavra, o gato
  ja: 猫からひとこと
  ko: 고양이의 한마디
  ar: القطة تتكلم
  hi: बिल्ली का फ़रमान
  id: Titah Sang Kucing
  tr: Söz Kedide
mood: sassy
category: comedy
isFree: true
script:
  lines:
    - text: Human. This is the cat.
      voice: diva
      pauseMs: 300
    - text: Open this door! | Open it right now!
      voice: diva
      mood: angry
      pauseMs: 850
    - text: Thank you.
      voice: diva
      pauseMs: 450
    - text: I will not be using it.
      voice: diva
      mood: sarcastic
