import AudioLines from 'lucide-react-native/icons/audio-lines';
import Sparkles from 'lucide-react-native/icons/sparkles';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useOpenCreator } from '../hooks/use-open-creator';

export function MySoundsEmptyState(): React.JSX.Element {
  const { t } = useTranslation();
  const openCreator = useOpenCreator();
  return (
    <EmptyState
      icon={AudioLines}
      gradient="brand"
      title={t('mySounds.emptyTitle')}
      message={t('mySounds.emptyMessage')}
      action={{
        label: t('mySounds.writeFirstLine'),
        icon: Sparkles,
        onPress: () => openCreator('ai_line'),
      }}
    />
  );
}
