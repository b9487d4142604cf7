/** Each interface language, with its name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  pt: 'Português',
  ja: '日本語',
  ko: '한국어',
  ar: 'العربية',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  tr: 'Türkçe',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Returns the interface language for a device locale such as `pt-BR`. */
export function resolveLanguage(locale: string): Language {
  const [subtag] = locale.toLowerCase().split(/[-_]/);
  // Android reports Indonesian by its former ISO 639 code.
  const code = subtag === 'in' ? 'id' : subtag;
  return LANGUAGES.find(language => language === code) ?? 'en';
}

/** Whether the language's marks reach beyond the line height of Latin text. */
export function hasTallScript(language: string): boolean {
  return language === 'ar' || language === 'hi';
}
