/** Latin accents, Arabic vowel marks and hamza, and tatweel. Kana and Indic marks change the word, and stay. */
const IGNORED_MARKS = /[\u0300-\u036F\u0640\u064B-\u065F\u0670]/g;
/** Apostrophes, and invisible format characters such as direction marks. */
const IGNORED_CHARACTERS = /['’‘`ʼ\p{Cf}]/gu;
const PUNCTUATION = /\p{P}/gu;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Letters that Unicode does not decompose into the ones that people type instead. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(
    katakana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET,
  );
}

/** Folds case, accents, width and kana script. Punctuation becomes a space. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(PUNCTUATION, ' ')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(KATAKANA, convertToHiragana)
    .normalize('NFC');
}

/** Returns the normalized words of `query`. */
export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}
