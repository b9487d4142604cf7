import { createCue } from '../../../test/fixtures/cues';
import { getTimedWords } from './timed-words';

const getTexts = text => getTimedWords(createCue(text)).map(word => word.text);

it('keeps the word times of a cue that has them', () => {
  const words = [
    { text: 'Oh ', startMs: 500, endMs: 1900 },
    { text: 'perfect', startMs: 2000, endMs: 2500 },
  ];
  expect(getTimedWords({ ...createCue('Oh perfect'), words })).toEqual(words);
});

it('spreads the time of a cue without word times by length', () => {
  expect(getTimedWords(createCue('I ate', 1000, 2000))).toEqual([
    { text: 'I ', startMs: 1000, endMs: 1250 },
    { text: 'ate', startMs: 1250, endMs: 2000 },
  ]);
});

it('splits Japanese text into phrases', () => {
  expect(getTexts('あ、私のプリンが消えた。')).toEqual([
    'あ、',
    '私の',
    'プリンが',
    '消えた。',
  ]);
});

it('keeps a Hindi mark with its letter when it splits a long word', () => {
  expect(getTexts('कि'.repeat(21)).at(-1)).toBe('किकिकिकिकि');
});

it('keeps Arabic letters joined when it splits a long word', () => {
  expect(getTexts('ه'.repeat(22))[1]).toBe('\u200Dههههههه\u200D');
});
