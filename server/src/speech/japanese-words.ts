import type { IpadicFeatures } from 'kuromoji';
import { Piscina } from 'piscina';
import { hasLetterOrDigit } from './spoken-text.js';

export interface WordReading {
  text: string;
  /** `text` with its kanji replaced by kana. */
  reading: string;
}

/** IPADIC tags for a particle, an auxiliary verb and a suffix. */
const DEPENDENT_TAGS = ['助詞', '助動詞', '接尾'];
const PREFIX_TAG = '接頭詞';
const MAX_WORD_LENGTH = 6;

/**
 * The dictionary takes 2 s and 300 MB, so it loads on first use. It has its own
 * thread, because it would slow every garbage collection during synthesis.
 */
let tokenizer: Piscina<string, IpadicFeatures[]> | undefined;

/** Splits Japanese into content words, each with the particles and endings that follow it. */
export async function splitJapaneseWords(text: string): Promise<WordReading[]> {
  tokenizer ??= new Piscina({
    filename: new URL('kuromoji-worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
  });
  const tokens = await tokenizer.run(toTokenizerInput(text));

  const words: WordReading[] = [];
  let offset = 0;
  tokens.forEach((token, index) => {
    const tokenText = text.slice(offset, offset + token.surface_form.length);
    offset += tokenText.length;
    const reading = token.pronunciation ?? tokenText;
    const word = words.at(-1);
    if (word && continuesWord(word, token, tokens[index - 1])) {
      word.text += tokenText;
      word.reading += reading;
    } else {
      words.push({ text: tokenText, reading });
    }
  });
  return words;
}

/**
 * Kuromoji miscounts surrogate pairs, fails on NUL, and reads full-width digits
 * one by one. Each replacement has the same length, which keeps the offsets.
 */
function toTokenizerInput(text: string): string {
  return text
    .replace(/[\ud800-\udfff\0]/g, ' ')
    .replace(/[０-９]/g, digit => digit.normalize('NFKC'));
}

function continuesWord(
  word: WordReading,
  token: IpadicFeatures,
  previousToken: IpadicFeatures | undefined,
): boolean {
  const tokenText = token.surface_form;
  if (!hasLetterOrDigit(tokenText)) {
    return !/^[「『（]/.test(tokenText);
  }
  if (/\d[.,:]?$/.test(word.text.normalize('NFKC')) && /^\d/.test(tokenText)) {
    return true;
  }
  if (/[\s、。！？]$/.test(word.text)) {
    return false;
  }
  const splitsSyllable =
    /[っッ]$/.test(word.text) || /^[ーっッんゃゅょ]/.test(tokenText);
  const isDependent =
    DEPENDENT_TAGS.includes(token.pos) ||
    DEPENDENT_TAGS.includes(token.pos_detail_1) ||
    previousToken?.pos === PREFIX_TAG;
  return (
    splitsSyllable ||
    (isDependent && word.text.length + tokenText.length <= MAX_WORD_LENGTH)
  );
}
