import fc from 'fast-check';
import { getSearchTerms, normalizeSearchText } from './normalize-search-text';

const OPTIONS = { seed: 20270110, numRuns: 500 };

const LETTERS = [
  ..."abcIİıßẞéÉçÑüşğœÆ ’'-!",
  ...'كتابِأةىـ',
  ...'ひぴざピザﾋﾟー',
  ...'कमाि़्',
  ...'피자',
];
const textArbitrary = fc.string({ unit: fc.constantFrom(...LETTERS) });

it.each([
  ['Crème Brûlée', 'creme brulee'],
  ['STRAẞE', 'strasse'],
  ['Cœur', 'coeur'],
  ['IŞIK ışık', 'isik isik'],
  ['ＰＩＺＺＡ', 'pizza'],
  ['ﾋﾟｻﾞ', 'ぴざ'],
  ['أَكَلَ', 'اكل'],
  ['\u200Fpizza', 'pizza'],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

it('splits a query at whitespace and punctuation', () => {
  expect(getSearchTerms('  Wait,what?\u3000Now ')).toEqual([
    'wait',
    'what',
    'now',
  ]);
});

it('leaves normalized text unchanged', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const normalizedText = normalizeSearchText(text);
      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    }),
    OPTIONS,
  );
});

it('gives the same result in upper and lower case', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(normalizeSearchText(text.toUpperCase())).toBe(
        normalizeSearchText(text.toLowerCase()),
      );
    }),
    OPTIONS,
  );
});

it('gives the same result for composed and decomposed text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(normalizeSearchText(text.normalize('NFD'))).toBe(
        normalizeSearchText(text.normalize('NFC')),
      );
    }),
    OPTIONS,
  );
});
