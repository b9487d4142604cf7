import type { LegalPages } from '../../src/services/legal-pages';
import { showToast } from '../../src/toast/show-toast';

export const legalPages: LegalPages = {
  termsUrl: 'LIPCUE_TERMS_URL',
  privacyUrl: 'LIPCUE_PRIVACY_URL',
  openUrl: async url =>
    showToast('info', `On a phone, the browser opens ${url}.`),
};
