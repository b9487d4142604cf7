import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';
import { showToast } from '../toast/show-toast';

export interface LegalLink {
  id: 'terms' | 'privacy';
  open(): void;
}

/** Omits a link whose address is not set. */
export function useLegalLinks(): LegalLink[] {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl, openUrl } = useServices().legalPages;

  function openPage(url: string): void {
    openUrl(url).catch(() => showToast('error', t('paywall.linkFailed')));
  }

  const pages = [
    { id: 'terms', url: termsUrl },
    { id: 'privacy', url: privacyUrl },
  ] as const;
  return pages.flatMap(({ id, url }) =>
    url === null ? [] : [{ id, open: () => openPage(url) }],
  );
}
