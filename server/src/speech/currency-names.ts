import type { Language } from '../catalog/sound-schema.js';

/** The names of currency signs that an engine does not read itself. */
const CURRENCY_NAMES: Partial<Record<Language, Record<string, string>>> = {
  en: {
    '£': 'pounds',
    '€': 'euros',
    '¥': 'yen',
    '₹': 'rupees',
    '₩': 'won',
    '₺': 'lira',
  },
  hi: { '₹': 'रुपये' },
  ko: { '₩': '원' },
  tr: { '₺': 'lira' },
};

/** Replaces `£3` and `3£` with `3 pounds`. */
export function spellCurrencySigns(text: string, language: Language): string {
  return text.replace(
    /(\p{Sc})([\d.,]*\d)?/gu,
    (price, sign: string, amount: string = '') => {
      const name = CURRENCY_NAMES[language]?.[sign];
      return name ? `${amount} ${name} ` : price;
    },
  );
}
