import { getFormatLocale } from './format-locale';

it.each([
  ['ar', '1,234.5'],
  ['ar-EG', '1,234.5'],
  ['de', '1.234,5'],
])('formats numbers for %s with Latin digits, as %s', (locale, expected) => {
  expect((1234.5).toLocaleString(getFormatLocale(locale))).toBe(expected);
});
