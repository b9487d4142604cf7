import { i18n } from './i18n';

it.each([
  ['ar', 0, 'لا مقاطع'],
  ['ar', 1, 'مقطع واحد'],
  ['ar', 2, 'مقطعان'],
  ['ar', 3, '3 مقاطع'],
  ['ar', 11, '11 مقطعًا'],
  ['ar', 100, '100 مقطع'],
  ['fr', 0, '0 clip'],
  ['pt', 1_000_000, '1000000 clipes'],
  ['de', 1, '1 Clip'],
  ['ja', 1, '1本'],
])('counts clips in %s: %d is "%s"', (lng, count, expectedText) => {
  expect(i18n.t('myDubs.clipCount', { lng, count })).toBe(expectedText);
});

it.each([
  ['de', '0,1 s'],
  ['ar', '0.1 ث'],
])('formats a number placeholder in %s as "%s"', (lng, expectedText) => {
  expect(i18n.t('importSound.stepSeconds', { lng, seconds: 0.1 })).toBe(
    expectedText,
  );
});
