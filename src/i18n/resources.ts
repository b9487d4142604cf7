import type { ResourceLanguage } from 'i18next';
import type { Language } from './languages';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { hi } from './locales/hi';
import { id } from './locales/id';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { pt } from './locales/pt';
import { tr } from './locales/tr';

/**
 * Metro inlines an import at its first use, so the getter defers the
 * evaluation of a locale module until i18next reads that language.
 */
function createLazyResource(getTranslation: () => object): ResourceLanguage {
  return {
    get translation() {
      return getTranslation();
    },
  };
}

export const resources: Record<Language, ResourceLanguage> = {
  ar: createLazyResource(() => ar),
  de: createLazyResource(() => de),
  en: createLazyResource(() => en),
  es: createLazyResource(() => es),
  fr: createLazyResource(() => fr),
  hi: createLazyResource(() => hi),
  id: createLazyResource(() => id),
  ja: createLazyResource(() => ja),
  ko: createLazyResource(() => ko),
  pt: createLazyResource(() => pt),
  tr: createLazyResource(() => tr),
};
