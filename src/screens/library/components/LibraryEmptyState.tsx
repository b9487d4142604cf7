import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSounds } from '../../../catalog/catalog-slice';
import { selectFavoriteIds } from '../../../catalog/sound-lists-slice';
import { CatalogPlaceholder } from '../../../components/CatalogPlaceholder';
import { EmptyState } from '../../../components/EmptyState';
import { useIsShortWindow } from '../../../components/use-is-short-window';
import type { LibraryFilter } from '../hooks/use-filtered-sounds';
import { LibrarySkeleton } from './LibrarySkeleton';

interface LibraryEmptyStateProps {
  filter: LibraryFilter;
  onClearFilter(): void;
}

export function LibraryEmptyState({
  filter,
  onClearFilter,
}: LibraryEmptyStateProps): React.JSX.Element {
  const { t } = useTranslation();
  const sounds = useSelector(selectSounds);
  const favoriteIds = useSelector(selectFavoriteIds);
  const isCompact = useIsShortWindow();
  const action = { label: t('library.showAll'), onPress: onClearFilter };

  if (sounds.length === 0) {
    return <CatalogPlaceholder skeleton={<LibrarySkeleton />} />;
  }
  if (filter.isFavoritesOnly && !sounds.some(({ id }) => favoriteIds.has(id))) {
    return (
      <EmptyState
        icon={Heart}
        gradient="sassy"
        title={t('library.noFavoritesTitle')}
        message={t('library.noFavoritesMessage')}
        action={action}
        isCompact={isCompact}
      />
    );
  }
  const isNarrowed = filter.isFavoritesOnly || filter.mood !== null;
  return (
    <EmptyState
      icon={SearchX}
      gradient="dramatic"
      title={t('library.noMatchTitle')}
      message={t(
        isNarrowed ? 'library.noFilterMatchMessage' : 'library.noMatchMessage',
      )}
      action={action}
      isCompact={isCompact}
    />
  );
}
