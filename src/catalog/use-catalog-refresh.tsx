import React, { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { usePalette } from '../theme/theme';
import { refreshRequested, selectIsRefreshing } from './catalog-slice';

/** Returns a scroll view's pull-to-refresh control, which spins only for a refresh that the user pulled. */
export function useCatalogRefresh(): React.ReactElement<RefreshControlProps> {
  const dispatch = useDispatch();
  const palette = usePalette();
  const isRefreshing = useSelector(selectIsRefreshing);
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !isRefreshing) {
    setIsPulled(false);
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={() => {
        dispatch(refreshRequested());
        setIsPulled(true);
      }}
      tintColor={palette.muted}
      colors={[palette['primary-text']]}
      progressBackgroundColor={palette.card}
    />
  );
}
