import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getFormatLocale } from './format-locale';
import type { en } from './locales/en';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources,
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.addCached('number', (language = 'en') => {
  const numberFormat = new Intl.NumberFormat(getFormatLocale(language));
  return value => numberFormat.format(value);
});
