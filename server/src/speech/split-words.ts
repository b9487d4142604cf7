import type { Language } from '../catalog/sound-schema.js';
import { splitJapaneseWords, type WordReading } from './japanese-words.js';
import { splitScriptRuns, type ScriptRun } from './script-runs.js';
import { hasLetterOrDigit, toSpokenText } from './spoken-text.js';

export interface TextWord {
  /** The word as typed, with the whitespace, punctuation and emoji that follow it. */
  text: string;
  spokenText: string;
  language: Language;
}

/** A bracket or quotation mark that belongs to the next word. */
const OPENING_MARK = /^[\p{Ps}«¿¡]/u;

/** The end of any whitespace, except a thousands separator, as in `1 000`. */
const WORD_BOUNDARY = /(?<=\s)(?=\S)(?!(?<=\b\d{1,3}\p{Zs})\d{3}\b)/u;

/**
 * Splits `text` into words that can be spoken and whose texts concatenate to
 * `text`. Returns no words if there is nothing to say.
 */
export async function splitWords(
  text: string,
  languageHint: Language = 'en',
): Promise<TextWord[]> {
  const words: TextWord[] = [];
  let leadingText = '';
  for (const run of splitScriptRuns(text, languageHint)) {
    for (const token of await splitRun(run)) {
      const spokenText = getSpokenText(token, run.language);
      const previousWord = words.at(-1);
      if (hasLetterOrDigit(spokenText)) {
        words.push({
          text: leadingText + token.text,
          spokenText,
          language: run.language,
        });
        leadingText = '';
      } else if (
        previousWord &&
        !leadingText &&
        !OPENING_MARK.test(token.text)
      ) {
        previousWord.text += token.text;
        previousWord.spokenText = toSpokenText(
          `${previousWord.spokenText} ${spokenText}`,
          previousWord.language,
        );
      } else {
        leadingText += token.text;
      }
    }
  }
  const lastWord = words.at(-1);
  if (lastWord) {
    lastWord.text += leadingText;
  }
  return words;
}

async function splitRun({ text, language }: ScriptRun): Promise<WordReading[]> {
  if (language === 'ja') {
    return splitJapaneseWords(text);
  }
  return text.split(WORD_BOUNDARY).map(word => ({ text: word, reading: word }));
}

function getSpokenText({ reading }: WordReading, language: Language): string {
  // A line break is a pause, like a comma.
  const spokenText = toSpokenText(reading.replace(/[\r\n]+/g, ', '), language);
  // eSpeak would name, in English, a kanji without a reading and a length mark without a vowel.
  return spokenText.replace(/\p{sc=Han}/gu, '').replace(/(?<![ぁ-ヺ])ー+/g, '');
}
