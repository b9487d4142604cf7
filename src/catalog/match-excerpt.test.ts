import { getMatchExcerpt } from './match-excerpt';

function formatExcerpt(text, query) {
  return getMatchExcerpt(text, query)
    .map(part => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');
}

it.each([
  ['A Pizza, a pizza', 'pizza', 'A [Pizza], a [pizza]'],
  ['Don’t go', "go don't", '[Don’t] [go]'],
  ['Große Pause', 'grosse', '[Große] Pause'],
  ['هذا كِتاب', 'كتاب', 'هذا [كِتاب]'],
  ['私のピザです', 'ぴざ', '私の[ピザ]です'],
])('marks in "%s" the original spelling of "%s"', (text, query, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

it('starts at a word shortly before a late match', () => {
  expect(formatExcerpt('I trusted you with the Pizza.', 'pizza')).toBe(
    '…with the [Pizza].',
  );
});

it('returns the whole text for an empty query', () => {
  expect(formatExcerpt('Good morning to everyone', '')).toBe(
    'Good morning to everyone',
  );
});
