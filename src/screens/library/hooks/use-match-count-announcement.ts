import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { LibraryFilter } from './use-filtered-sounds';

/** Lets the screen reader finish echoing a keystroke. */
const DEBOUNCE_MS = 800;

/** Tells a screen reader how many sounds a search, a mood or Favorites lists. */
export function useMatchCountAnnouncement(
  { query, mood, isFavoritesOnly }: LibraryFilter,
  matchCount: number,
): void {
  const { t } = useTranslation();
  useEffect(() => {
    if (query === '' && mood === null && !isFavoritesOnly) {
      return;
    }
    const timer = setTimeout(
      () =>
        AccessibilityInfo.announceForAccessibility(
          t('library.soundCount', { count: matchCount }),
        ),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [isFavoritesOnly, matchCount, mood, query, t]);
}
