import type { Language } from '../catalog/sound-schema.js';

export interface ScriptRun {
  text: string;
  language: Language;
}

const LATIN_SCRIPT = /\p{sc=Latin}/u;
const NON_LATIN_SCRIPTS = new Map<Language, RegExp>([
  ['ja', /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}ー]/u],
  ['ko', /\p{sc=Hangul}/u],
  ['ar', /\p{sc=Arabic}/u],
  ['hi', /\p{sc=Devanagari}/u],
]);

/** Returns the language that reads `character`, or undefined if it is not a letter of a supported script. */
export function getLetterLanguage(
  character: string,
  languageHint: Language,
): Language | undefined {
  if (!/\p{L}/u.test(character)) {
    return undefined;
  }
  // NFKC maps styled letters, such as mathematical bold, to plain ones.
  const letter = character.normalize('NFKC');
  if (LATIN_SCRIPT.test(letter)) {
    return NON_LATIN_SCRIPTS.has(languageHint) ? 'en' : languageHint;
  }
  return [...NON_LATIN_SCRIPTS].find(([, script]) => script.test(letter))?.[0];
}

/** Splits `text` wherever its script changes. Digits and symbols stay with the preceding letters. */
export function splitScriptRuns(
  text: string,
  languageHint: Language,
): ScriptRun[] {
  const characters = [...text];
  const languages = characters.map(character =>
    getLetterLanguage(character, languageHint),
  );
  let run = { text: '', language: languages.find(Boolean) ?? languageHint };
  const runs = [run];
  characters.forEach((character, index) => {
    const language = languages[index] ?? run.language;
    if (language !== run.language) {
      run = { text: '', language };
      runs.push(run);
    }
    run.text += character;
  });
  return runs;
}
