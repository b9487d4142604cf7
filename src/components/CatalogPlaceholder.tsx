import Music from 'lucide-react-native/icons/music';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  refreshRequested,
  selectIsRefreshing,
  selectIsUnreachable,
  selectManifest,
} from '../catalog/catalog-slice';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface CatalogPlaceholderProps {
  skeleton: React.ReactNode;
}

/** Stands in for sounds while there are none: loading, unreachable or an empty catalog. */
export function CatalogPlaceholder({
  skeleton,
}: CatalogPlaceholderProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const manifest = useSelector(selectManifest);
  const isUnreachable = useSelector(selectIsUnreachable);
  const retryAction = {
    label: t('common.retry'),
    icon: RotateCcw,
    isLoading: useSelector(selectIsRefreshing),
    onPress: () => dispatch(refreshRequested()),
  };

  if (isUnreachable) {
    return (
      <EmptyState
        icon={WifiOff}
        gradient="chill"
        title={t('home.unreachableTitle')}
        message={t('home.unreachableMessage')}
        action={retryAction}
      />
    );
  }
  if (manifest) {
    return (
      <EmptyState
        icon={Music}
        gradient="hype"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        action={retryAction}
      />
    );
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
