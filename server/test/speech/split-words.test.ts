import { describe, expect, it } from 'vitest';
import type { Language } from '../../src/catalog/sound-schema.js';
import { splitWords } from '../../src/speech/split-words.js';

async function listField(
  field: 'text' | 'spokenText' | 'language',
  text: string,
  language?: Language,
) {
  return (await splitWords(text, language)).map(word => word[field]);
}

describe('the displayed words', () => {
  it.each([
    ['emoji', '🍕 My pizza 😀 !', ['🍕 My ', 'pizza 😀 !']],
    ['line breaks', 'one\r\n\r\ntwo', ['one\r\n\r\n', 'two']],
    ['spaced quotation marks', 'Dis « oui » !', ['Dis ', '« oui » !']],
    ['a trailing bracket', 'hello (', ['hello (']],
    [
      'Japanese particles',
      '私のプリンが消えた。',
      ['私の', 'プリンが', '消えた。'],
    ],
    [
      'Japanese brackets',
      '猫が「ピザ」と言った',
      ['猫が', '「ピザ」と', '言った'],
    ],
    ['emoji in Japanese', '猫😀😀と犬', ['猫😀😀と', '犬']],
    [
      'digit groups',
      '1 000 000 in 2020 300',
      ['1 000 000 ', 'in ', '2020 ', '300'],
    ],
    ['a change of script', 'pizza를 먹자', ['pizza', '를 ', '먹자']],
  ])('keep %s', async (_, text, expectedTexts) => {
    expect(await listField('text', text)).toEqual(expectedTexts);
  });
});

describe('the spoken words', () => {
  it.each<[string, Language, string[]]>([
    ['Hi 🍕 1️⃣', 'en', ['Hi', '1']],
    ['one\ntwo', 'en', ['one,', 'two']],
    ['𝐇𝐢 café Straße don’t', 'en', ['Hi', 'cafe', 'Strasse', "don't"]],
    ['£3', 'en', ['3 pounds']],
    ['20£, ¥1,500 $5.99', 'en', ['20 pounds,', '1,500 yen', '$5.99']],
    ['₹500 दो', 'hi', ['500 रुपये', 'दो']],
    ['₩5,000', 'ko', ['5,000 원']],
    ['₺100', 'tr', ['100 lira']],
    ['1½ 3/4 5²', 'en', ['1 1/2', '3/4', '5 2']],
    ['24/7 and/or', 'en', ['24 7', 'and or']],
    ['love you <3', 'en', ['love', 'you']],
    ['٢٥٫٥ ١٬٠٠٠ ٥٠٪', 'ar', ['25.5', '1000', '50%']],
    ['１２３円', 'ja', ['123エン']],
    ['café', 'fr', ['café']],
    ['<break/> [[a]] \x01b &lt;', 'es', ['break', 'a', 'b', '& lt;']],
    ['٣ قطط؟', 'ar', ['3', 'قطط?']],
    ['३ बिल्ली।', 'hi', ['3', 'बिल्ली.']],
    ['私はﾋﾟｻﾞ', 'ja', ['ワタシワ', 'ピザ']],
  ])('of %j in %s are %j', async (text, language, expectedTexts) => {
    expect(await listField('spokenText', text, language)).toEqual(
      expectedTexts,
    );
  });
});

describe('the language of a word', () => {
  it.each<[string, Language | undefined, Language[]]>([
    ['Hello', undefined, ['en']],
    ['Bonjour', 'fr', ['fr']],
    ['Hello', 'ja', ['en']],
    ['مرحبا 안녕 नमस्ते 猫', 'de', ['ar', 'ko', 'hi', 'ja']],
    ['42', 'ko', ['ko']],
    ['42 قطة', 'en', ['ar', 'ar']],
  ])('in %j with the hint %s is %j', async (text, hint, expectedLanguages) => {
    expect(await listField('language', text, hint)).toEqual(expectedLanguages);
  });
});
