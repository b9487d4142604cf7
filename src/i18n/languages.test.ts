import { resolveLanguage } from './languages';

it.each([
  ['pt-BR', 'pt'],
  ['ar-EG', 'ar'],
  ['de_AT', 'de'],
  ['in-ID', 'id'],
  ['zh-Hans-CN', 'en'],
  ['', 'en'],
])('resolves the device locale "%s" to %s', (locale, expectedLanguage) => {
  expect(resolveLanguage(locale)).toBe(expectedLanguage);
});
