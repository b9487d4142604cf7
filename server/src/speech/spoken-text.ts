import type { Language } from '../catalog/sound-schema.js';
import { spellCurrencySigns } from './currency-names.js';
import { getLetterLanguage } from './script-runs.js';

/** Includes the heart emoticon, `<3`. */
const EMOJI =
  /[\p{Extended_Pictographic}\p{Variation_Selector}\p{Me}]|<3+(?!\d)/gu;
const PUNCTUATION_EQUIVALENTS: [RegExp, string][] = [
  [/[’‘ʼ]/g, "'"],
  [/[、،؛—–]/g, ', '],
  [/[。।॥]/g, '. '],
  [/؟/g, '?'],
  [/٪/g, '%'],
  [/٫/g, '.'],
  [/٬/g, ''],
  // A slash is spoken only between single digits, as a fraction.
  [/(?<!\b\d)\/|\/(?!\d\b)/g, ' '],
  [/⁄/g, '/'],
  // eSpeak decodes entities, such as `&lt;`.
  [/&/g, ' & '],
  [/([!?.,])[!?.,]+/g, '$1 '],
];
/** The code points of zero in Arabic, Persian and Devanagari digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];
/** Excludes `<`, `[` and control characters, which start eSpeak commands. */
const ALLOWED_NON_LETTER = /[\p{M}0-9.,!?:;'%$€£&+=@/-]/u;
/** Letters that Unicode does not decompose to ASCII. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ð: 'th',
  þ: 'th',
};

/** Reduces typed text to the letters, digits and punctuation that an engine reads as plain text. */
export function toSpokenText(text: string, language: Language): string {
  const normalizedText = PUNCTUATION_EQUIVALENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text
      .replace(EMOJI, ' ')
      .replace(/[\p{Cf}ـ]/gu, '')
      // NFKC would turn `1½` into `11⁄2` and `5²` into `52`.
      .replace(/\p{No}/gu, ' $& ')
      .normalize('NFKC')
      .replace(/\p{Nd}/gu, toAsciiDigit),
  );
  const spokenText = [...spellCurrencySigns(normalizedText, language)]
    .map(character =>
      ALLOWED_NON_LETTER.test(character) ||
      getLetterLanguage(character, language) === language
        ? character
        : ' ',
    )
    .join('');
  return (language === 'en' ? toAscii(spokenText) : spokenText)
    .replace(/(?<![\p{L}\p{M}])\p{M}+/gu, '')
    .replace(/ +/g, ' ')
    .replace(/ (?=[.,!?:;](?!\d))/g, '')
    .trim();
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

function toAsciiDigit(digit: string): string {
  const values = ZERO_CODE_POINTS.map(zero => digit.charCodeAt(0) - zero);
  return String(values.find(value => value >= 0 && value <= 9) ?? digit);
}

/** Flite reads only ASCII. */
function toAscii(text: string): string {
  return text
    .normalize('NFD')
    .replace(
      /[^ -~]/gu,
      letter => ASCII_EQUIVALENTS[letter.toLowerCase()] ?? '',
    );
}
