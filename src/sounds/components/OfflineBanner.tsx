import WifiOff from 'lucide-react-native/icons/wifi-off';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsUnreachable, selectSounds } from '../../catalog/catalog-slice';
import { Banner } from '../../components/Banner';
import { selectIsOnline } from '../../lifecycle/lifecycle-slice';

/** Shows while the listed sounds are a cached copy that cannot be refreshed. */
export function OfflineBanner(): React.JSX.Element | null {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isUnreachable = useSelector(selectIsUnreachable);
  const hasSounds = useSelector(selectSounds).length > 0;
  if (!hasSounds || (isOnline && !isUnreachable)) {
    return null;
  }
  return (
    <Banner
      icon={WifiOff}
      message={t(isOnline ? 'home.unreachableBanner' : 'home.offlineBanner')}
      className="mb-3"
    />
  );
}
