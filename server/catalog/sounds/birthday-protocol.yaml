title:
  en: Birthday Protocol
  fr: Protocole anniversaire
  es: Protocolo de cumpleaños
  de: Geburtstagsprotokoll
  pt: Protocolo de aniversário
  ja: 誕生日プロトコル
  ko: 생일 프로토콜
  ar: بروتوكول عيد الميلاد
  hi: जन्मदिन प्रोटोकॉल
  id: Protokol Ulang Tahun
  tr: Doğum Günü Protokolü
mood: sweet
category: greeting
isFree: false
language: en
script:
  music:
    style: chiptune
    tempo: 126
    key: C major
    chords: [1, 6, 4, 5]
  lines:
    - text: Happy birthday, favorite human.
      voice: robot
      mood: excited
    - text: I scanned your cake for danger.
      voice: robot
      pauseMs: 650
    - text: It was safe. | And delicious.
      voice: robot
      stopsMusic: true
