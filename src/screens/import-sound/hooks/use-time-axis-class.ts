import { useTranslation } from 'react-i18next';

/** Returns the class of a row that, like a waveform, runs left to right in every language. */
export function useTimeAxisClass(): string {
  const { i18n } = useTranslation();
  return i18n.dir() === 'rtl' ? 'flex-row-reverse' : 'flex-row';
}
