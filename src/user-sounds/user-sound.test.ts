import { normalizeName } from './user-sound';

it('does not cut a long name inside an emoji sequence', () => {
  expect(normalizeName(`${'a'.repeat(57)}👨‍👩‍👧‍👦`)).toBe(`${'a'.repeat(57)}…`);
});
