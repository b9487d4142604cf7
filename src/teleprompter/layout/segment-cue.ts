import createBidi from 'bidi-js';
import type { Cue, CueWord } from '../../api/types';
import { getTimedWords, spreadTime } from './timed-words';

const bidi = createBidi();

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';
const SURROGATE = /[\uD800-\uDFFF]/g;
const NEUTRAL_CHARACTER = '*';

/** Whitespace, or a part of a word that has a single direction and is drawn whole. */
export interface Segment extends CueWord {
  isSpace: boolean;
  /** The Unicode embedding level; an odd level runs right to left. */
  level: number;
}

/** The segments of a word in reading order, with the whitespace that follows it. */
export type Word = Segment[];

export interface SegmentedCue {
  speaker: Cue['speaker'];
  isRightToLeft: boolean;
  words: Word[];
}

export function isRightToLeftLevel(level: number): boolean {
  return level % 2 === 1;
}

/** Marks both ends, so that punctuation keeps its side whatever the interface's direction. */
function addDirectionMarks(text: string, level: number): string {
  const mark = isRightToLeftLevel(level)
    ? RIGHT_TO_LEFT_MARK
    : LEFT_TO_RIGHT_MARK;
  return mark + text + mark;
}

function segmentWord(word: CueWord, levels: Uint8Array): Word {
  const parts: Pick<Segment, 'text' | 'isSpace' | 'level'>[] = [];
  word.text.split('').forEach((codeUnit, index) => {
    const isSpace = /\s/.test(codeUnit);
    const lastPart = parts.at(-1);
    if (lastPart?.isSpace === isSpace && lastPart.level === levels[index]) {
      lastPart.text += codeUnit;
    } else {
      parts.push({ text: codeUnit, isSpace, level: levels[index] });
    }
  });
  const timedParts = spreadTime(
    parts.map(part => part.text),
    word,
  );
  return parts.map((part, index) => ({
    ...timedParts[index],
    ...part,
    text: part.isSpace ? ' ' : addDirectionMarks(part.text, part.level),
  }));
}

/** Resolves the direction of `cue` and of each part of it from its text alone. */
export function segmentCue(cue: Cue): SegmentedCue {
  const timedWords = getTimedWords(cue);
  // bidi-js classifies UTF-16 code units, so it would take an emoji for Latin letters.
  const { levels, paragraphs } = bidi.getEmbeddingLevels(
    timedWords
      .map(word => word.text)
      .join('')
      .replace(SURROGATE, NEUTRAL_CHARACTER)
      .replace(/\s/g, ' '),
  );
  let offset = 0;
  const words = timedWords.map(word => {
    const wordLevels = levels.subarray(offset);
    offset += word.text.length;
    return segmentWord(word, wordLevels);
  });
  return {
    speaker: cue.speaker,
    isRightToLeft: isRightToLeftLevel(paragraphs[0]?.level ?? 0),
    words: words.filter(word => word.some(segment => !segment.isSpace)),
  };
}

/** Reorders the items of one line, given in reading order, from left to right. */
export function sortVisually<Item extends { level: number }>(
  items: Item[],
): Item[] {
  const levels = Uint8Array.from(items, item => item.level);
  return bidi
    .getReorderedIndices(NEUTRAL_CHARACTER.repeat(items.length), {
      levels,
      paragraphs: [{ start: 0, end: items.length - 1, level: 0 }],
    })
    .map(index => items[index]);
}
