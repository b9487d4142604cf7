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
      } else if (previousWord) {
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
  return words;
}

async function splitRun({ text, language }: ScriptRun): Promise<WordReading[]> {
  if (language === 'ja') {
    return splitJapaneseWords(text);
  }
  return text
    .split(/(?<=\s)(?=\S)/)
    .map(word => ({ text: word, reading: word }));
}

function getSpokenText({ reading }: WordReading, language: Language): string {
  // A line break is a pause, like a comma.
  const spokenText = toSpokenText(reading.replace(/[\r\n]+/g, ', '), language);
  // eSpeak says "Chinese letter" for a kanji that the dictionary has no reading for.
  return spokenText.replace(/\p{sc=Han}/gu, '');
}
