import { createCue } from '../../../test/fixtures/cues';
import { getQuote } from './get-quote';

const quoteTexts = (...texts) => getQuote(texts.map(text => createCue(text)));

it('leaves out the punchline', () => {
  expect(quoteTexts('Pizza night.', 'One left.', 'Mine.')).toBe(
    'Pizza night. One left.',
  );
});

it('does not end on a comma', () => {
  expect(quoteTexts('No fear.', 'No plug,', 'no cord.')).toBe('No fear.');
});

it('joins Japanese cues without a space', () => {
  expect(quoteTexts('消えた。', '許さない！', 'あ。')).toBe(
    '消えた。許さない！',
  );
});

it('quotes only the first speaker of a duet', () => {
  const cues = ['A', 'B', 'A'].map(speaker =>
    createCue(`I am ${speaker}.`, 0, 1, speaker),
  );
  expect(getQuote(cues)).toBe('I am A.');
});
