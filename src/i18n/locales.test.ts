import 'intl-pluralrules';
import { LANGUAGES, type Language } from './languages';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.+?}}/g;

/** Names and unit symbols that any language may share with English. */
const SHARED_NAMES = /\b(Lipcue|Pro|PRO|AI|ms|s)\b/g;

/** Words that a language spells as English does. */
const SHARED_WORDS: Partial<Record<Language, string>> = {
  de: 'Bestie Coach Comedy Diva Hype Import Look Minute Mono Name Neutral Noir Pause Pop Retro Timer Trailer Warm',
  es: 'Bestie Coach Diva General Ideas Mono Mood Noir Pop Retro Robot clips',
  fr: 'Coach Dialogue Diva Minute Mono Mood Noir Pause Pop Robot clips',
  id: 'Bestie Diva Dub Duet Mono Mood Noir Pop Retro Robot Timer Trailer',
  pt: 'Diva Mono Noir Pop Timer Trailer',
  tr: 'Diva Mono Pop Retro Robot',
};

function listEntries(group: object, prefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getTexts(language: Language): Map<string, string> {
  return new Map(listEntries(resources[language].translation as object));
}

const englishTexts = getTexts('en');

function getEnglishText(key: string): string {
  return englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

function listBaseKeys(texts: Map<string, string>): Set<string> {
  return new Set([...texts.keys()].map(key => key.replace(PLURAL_SUFFIX, '')));
}

function listPlaceholders(text: string): string[] {
  return [...(text.match(PLACEHOLDER) ?? [])].sort();
}

function listWords(text: string): string[] {
  const plainText = text.replace(PLACEHOLDER, '').replace(SHARED_NAMES, '');
  return plainText.match(/\p{L}+/gu) ?? [];
}

describe.each(LANGUAGES)('the %s locale', language => {
  const texts = getTexts(language);

  it('has exactly the English keys', () => {
    expect(listBaseKeys(texts)).toEqual(listBaseKeys(englishTexts));
  });

  it('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has the English placeholders, except `count` in a form for 0, 1 or 2', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const isCountOptional = /_(zero|one|two)$/.test(key);
      const [actual, expected] = [text, getEnglishText(key)].map(value =>
        listPlaceholders(value)
          .filter(name => !(isCountOptional && name === '{{count}}'))
          .join(),
      );
      return actual !== expected;
    });

    expect(mismatches).toEqual([]);
  });

  it('has exactly the plural categories of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()]
      .filter(key => key.endsWith('_other'))
      .flatMap(key =>
        pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        ),
      );

    const pluralKeys = [...texts.keys()].filter(key => PLURAL_SUFFIX.test(key));

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  it('has tab labels of at most 11 characters', () => {
    const longLabels = [...texts].filter(
      ([key, text]) => key.startsWith('tabs.') && text.length > 11,
    );

    expect(longLabels).toEqual([]);
  });
});

it.each(LANGUAGES.filter(language => language !== 'en'))(
  'leaves no text of the %s locale in English',
  language => {
    const sharedWords = SHARED_WORDS[language]?.split(' ') ?? [];

    const untranslatedTexts = [...getTexts(language)].filter(
      ([key, text]) =>
        text === getEnglishText(key) &&
        listWords(text).some(word => !sharedWords.includes(word)),
    );

    expect(untranslatedTexts).toEqual([]);
  },
);
