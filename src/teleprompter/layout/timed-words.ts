import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import type { Cue, CueWord } from '../../api/types';

/** After whitespace or CJK punctuation, and where hiragana is followed by a new word. */
const WORD_BOUNDARY =
  /(?<=\s)(?=\S)|(?<=[、。，！？])(?=\p{L})|(?<=[ぁ-ゖ])(?=[ァ-ヺ一-鿿])/u;
const FULL_WIDTH_CHARACTER =
  /[\u2E80-\uD7AF\uFF00-\uFF60]|\p{Emoji_Presentation}/u;
/** Punctuation, whitespace, small kana and the long-vowel mark cannot start a line. */
const NON_STARTER = /^[\p{P}\sーっゃゅょッャュョァィゥェォ]/u;
const ARABIC_JOINING_END = /[ئبت-خس-هىي]\p{M}*$/u;
const ARABIC_LETTER_START = /^[آ-ي]/;
const ZERO_WIDTH_JOINER = '\u200D';

/** Lengths are in columns: a full-width character takes two. */
const MAX_WORD_COLUMNS = 20;
const PIECE_COLUMNS = 8;

/** Divides the time from `startMs` to `endMs` among `texts`, by their lengths. */
export function spreadTime(
  texts: string[],
  { startMs, endMs }: Pick<CueWord, 'startMs' | 'endMs'>,
): CueWord[] {
  const lengths = texts.map(text => countGraphemes(text.trim()));
  const totalLength = lengths.reduce((sum, length) => sum + length, 0) || 1;
  const getTimeMs = (offset: number): number =>
    startMs + ((endMs - startMs) * offset) / totalLength;
  let offset = 0;
  return texts.map((text, index) => {
    const wordStartMs = getTimeMs(offset);
    offset += lengths[index];
    return { text, startMs: wordStartMs, endMs: getTimeMs(offset) };
  });
}

function countColumns(text: string): number {
  return collectGraphemes(text).reduce(
    (sum, grapheme) => sum + (FULL_WIDTH_CHARACTER.test(grapheme) ? 2 : 1),
    0,
  );
}

/** Splits a word that might not fit a line into pieces, between which a line can wrap. */
function splitLongWord(text: string): string[] {
  if (countColumns(text.trim()) <= MAX_WORD_COLUMNS) {
    return [text];
  }
  const pieces: string[] = [];
  let piece = '';
  for (const grapheme of collectGraphemes(text)) {
    const columnLimit = NON_STARTER.test(grapheme)
      ? 2 * PIECE_COLUMNS
      : PIECE_COLUMNS;
    if (countColumns(piece) >= columnLimit) {
      const isJoined =
        ARABIC_JOINING_END.test(piece) && ARABIC_LETTER_START.test(grapheme);
      const joiner = isJoined ? ZERO_WIDTH_JOINER : '';
      pieces.push(piece + joiner);
      piece = joiner;
    }
    piece += grapheme;
  }
  return [...pieces, piece];
}

/** Returns the units between which `cue` can wrap, each with its own time. */
export function getTimedWords(cue: Cue): CueWord[] {
  const words = cue.words?.length
    ? cue.words
    : spreadTime(cue.text.trim().split(WORD_BOUNDARY), cue);
  return words.flatMap(word => spreadTime(splitLongWord(word.text), word));
}
