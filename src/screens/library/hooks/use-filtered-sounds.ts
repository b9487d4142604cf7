import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import type { SoundMood } from '../../../api/types';
import { selectFavoriteIds } from '../../../catalog/sound-lists-slice';
import {
  searchSounds,
  selectSearchIndex,
  type SoundMatch,
} from '../../../catalog/sound-search';

export interface LibraryFilter {
  query: string;
  mood: SoundMood | null;
  isFavoritesOnly: boolean;
}

export const EMPTY_FILTER: LibraryFilter = {
  query: '',
  mood: null,
  isFavoritesOnly: false,
};

interface FilteredSounds {
  matches: SoundMatch[];
  /** The filter that `matches` reflects. It can lag, so that rows never delay typing. */
  appliedFilter: LibraryFilter;
}

export function useFilteredSounds(filter: LibraryFilter): FilteredSounds {
  const appliedFilter = useDeferredValue(filter);
  const { query, mood, isFavoritesOnly } = appliedFilter;
  const searchIndex = useSelector(selectSearchIndex);
  const favoriteIds = useSelector(selectFavoriteIds);
  const matches = useMemo(
    () =>
      searchSounds(searchIndex, query).filter(
        ({ sound }) =>
          (mood === null || sound.mood === mood) &&
          (!isFavoritesOnly || favoriteIds.has(sound.id)),
      ),
    [favoriteIds, isFavoritesOnly, mood, query, searchIndex],
  );
  return { matches, appliedFilter };
}
