import { useScrollToTop } from '@react-navigation/native';
import React, { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import type { SoundMatch } from '../../../catalog/sound-search';
import { useCatalogRefresh } from '../../../catalog/use-catalog-refresh';
import { useSoundPreview } from '../../../playback/use-sound-preview';
import { BrowseRow } from '../../../sounds/components/BrowseRow';
import { OfflineBanner } from '../../../sounds/components/OfflineBanner';
import {
  useFilteredSounds,
  type LibraryFilter,
} from '../hooks/use-filtered-sounds';
import { useMatchCountAnnouncement } from '../hooks/use-match-count-announcement';
import { LibraryEmptyState } from './LibraryEmptyState';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

interface SoundListProps {
  filter: LibraryFilter;
  onClearFilter(): void;
}

export function SoundList({
  filter,
  onClearFilter,
}: SoundListProps): React.JSX.Element {
  const { matches, appliedFilter } = useFilteredSounds(filter);
  useMatchCountAnnouncement(appliedFilter, matches.length);
  const preview = useSoundPreview(({ id }) =>
    matches.some(({ sound }) => sound.id === id),
  );
  const refreshControl = useCatalogRefresh();
  const listRef = useRef<FlatList<SoundMatch>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [appliedFilter]);

  return (
    <>
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={({ sound }) => sound.id}
        renderItem={({ item: { sound, matchedText } }) => (
          <BrowseRow
            sound={sound}
            excerptText={matchedText}
            // Without an excerpt, a keystroke leaves the row's props unchanged.
            query={matchedText === null ? undefined : appliedFilter.query}
            previewStatus={preview.getStatus(sound)}
            onTogglePreview={preview.toggle}
          />
        )}
        windowSize={RENDER_WINDOW_SIZE}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={OfflineBanner}
        ListEmptyComponent={
          <LibraryEmptyState
            filter={appliedFilter}
            onClearFilter={onClearFilter}
          />
        }
        contentContainerClassName="grow px-5 pb-4"
      />
      {preview.player}
    </>
  );
}
