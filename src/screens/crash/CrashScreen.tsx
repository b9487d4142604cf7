import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';

interface CrashScreenProps {
  onRestart(): void;
}

export function CrashScreen({
  onRestart,
}: CrashScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow py-12">
      <EmptyState
        icon={TriangleAlert}
        gradient="funny"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('crash.restart'),
          icon: RotateCcw,
          onPress: onRestart,
        }}
      />
    </ScrollView>
  );
}
