import { createSound, LIBRARY_SOUNDS } from '../../test/fixtures/catalog';
import { createSearchIndex, searchSounds } from './sound-search';

function searchIds(query, sounds = LIBRARY_SOUNDS) {
  return searchSounds(createSearchIndex(sounds, 'en'), query).map(
    ({ sound }) => sound.id,
  );
}

it.each([
  ['istanbul', 'İstanbul'],
  ['كتاب', 'كِتاب'],
  ['ぴざ', 'ピザ'],
  ["don't", 'Don’t'],
  ['dont', 'Don’t'],
])('matches %s and %s in both directions', (first, second) => {
  expect(searchIds(first, [createSound('a', second)])).toEqual(['a']);
  expect(searchIds(second, [createSound('a', first)])).toEqual(['a']);
});

it.each([
  ['ひざ', 'ピザ'],
  ['ひ', 'ピザ'],
  ['कम', 'काम'],
])('does not match %s with %s', (query, title) => {
  expect(searchIds(query, [createSound('a', title)])).toEqual([]);
});

it.each(['', '   '])('lists every sound for the query "%s"', query => {
  expect(searchIds(query)).toHaveLength(5);
});

it('matches words in any order, across cues', () => {
  expect(searchIds('slice trusted')).toEqual(['the-last-slice']);
});

it('requires every word of the query', () => {
  expect(searchIds('pizza cheese')).toEqual([]);
});

it('treats pattern characters as text', () => {
  expect(searchIds('p.+a$')).toEqual([]);
});

it('ranks a title above a transcript', () => {
  expect(searchIds('monday', [...LIBRARY_SOUNDS].reverse())).toEqual([
    'monday-again',
    'good-morning',
  ]);
});

it('matches a title in another language, and returns that title', () => {
  const sound = createSound('a', 'The Last Slice');
  sound.title.fr = 'La dernière part';

  const [match] = searchSounds(createSearchIndex([sound], 'en'), 'derniere');

  expect(match.matchedText).toBe('La dernière part');
});
