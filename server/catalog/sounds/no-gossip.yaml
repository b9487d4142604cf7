title:
  en: No Gossip, Please
  fr: Pas de ragots
  es: Nada de chismes
  de: Bitte kein Tratsch
  pt: Nada de fofoca
  ja: 噂話はお断り
  ko: 뒷담화는 사절
  ar: لا للنميمة
  hi: चुगली मना है
  id: Anti Gosip
  tr: Dedikodu Sevmem
mood: dramatic
category: reaction
isFree: false
script:
  lines:
    - text: I hate gossip.
      voice: anchor
      mood: angry
      pauseMs: 450
    - text: Start with the names.
      voice: anchor
      mood: excited
