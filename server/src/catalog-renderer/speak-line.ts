import type { Cue } from '../catalog/sound-schema.js';
import { createCue } from '../speech/sequence-speech.js';
import {
  speakWords,
  type Speech,
  type TimedWord,
} from '../speech/speak-words.js';
import { splitWords, type TextWord } from '../speech/split-words.js';
import { FieldError } from './field-error.js';
import { CATALOG_SAMPLE_RATE } from './mixdown.js';
import type { Line } from './source-schema.js';

/** Starts a new cue without interrupting the sentence. */
const CUE_SEPARATOR = '|';

export async function speakLine(
  line: Line,
  fieldPath: string,
): Promise<Speech> {
  const speech = await speakWords(
    await getLineWords(line, fieldPath),
    { voiceId: line.voice, moodId: line.mood },
    CATALOG_SAMPLE_RATE,
  );
  if (!speech) {
    throw new FieldError(
      `${fieldPath}.text`,
      'Expected a word or number that can be spoken',
    );
  }
  return speech;
}

export function createLineCues(line: Line, words: TimedWord[]): Cue[] {
  const wordsByCue: TimedWord[][] = [[]];
  words.forEach((word, index) => {
    const isLastWord = index === words.length - 1;
    const endsCue = isLastWord || word.text.includes(CUE_SEPARATOR);
    const text = word.text.replaceAll(CUE_SEPARATOR, '');
    wordsByCue.at(-1)!.push({ ...word, text: endsCue ? text.trim() : text });
    if (endsCue && !isLastWord) {
      wordsByCue.push([]);
    }
  });
  return wordsByCue.map(cueWords => createCue(cueWords, line.speaker));
}

async function getLineWords(
  line: Line,
  fieldPath: string,
): Promise<TextWord[]> {
  const splitText = (text: string): Promise<TextWord[]> =>
    splitWords(
      text.replaceAll(CUE_SEPARATOR, `${CUE_SEPARATOR} `),
      line.language,
    );
  const words = await splitText(line.text);
  if (line.spoken === undefined) {
    return words;
  }
  const spokenWords = await splitText(line.spoken);
  if (spokenWords.length !== words.length) {
    throw new FieldError(
      `${fieldPath}.spoken`,
      `Expected the ${describeWords(words)} of text, received ${describeWords(
        spokenWords,
      )}`,
    );
  }
  return spokenWords.map((word, index) => ({
    ...word,
    text: words[index]!.text,
  }));
}

export function describeWords(words: { text: string }[]): string {
  return `${words.length} words (${words
    .map(word => word.text.trim())
    .join(' / ')})`;
}
