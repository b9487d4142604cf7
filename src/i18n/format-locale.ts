import { resolveLanguage } from './languages';

// Hermes on iOS ignores the `nu` extension, so the region must default to
// Latin digits. Older Android versions have no such default and need `nu`.
const ARABIC_WITH_LATIN_DIGITS = 'ar-AE-u-nu-latn';

/** Returns the locale to pass to `Intl`. Every language uses Latin digits, as durations do. */
export function getFormatLocale(locale: string): string {
  return resolveLanguage(locale) === 'ar' ? ARABIC_WITH_LATIN_DIGITS : locale;
}
