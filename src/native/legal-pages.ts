import { createBuildSettings } from 'lipcue-native';
import { Linking } from 'react-native';
import type { LegalPages } from '../services/legal-pages';

export function createLegalPages(): LegalPages {
  const { termsUrl, privacyUrl } = createBuildSettings();
  return {
    termsUrl: termsUrl || null,
    privacyUrl: privacyUrl || null,
    openUrl: url => Linking.openURL(url),
  };
}
