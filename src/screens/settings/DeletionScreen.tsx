import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import {
  deletionAbandoned,
  deletionRequested,
} from '../../lifecycle/lifecycle-slice';

interface DeletionScreenProps {
  hasFailed: boolean;
}

/** Replaces the navigator during a deletion, so that no screen uses a file or starts work. */
export function DeletionScreen({
  hasFailed,
}: DeletionScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = t(
    hasFailed
      ? 'settings.deletion.failedTitle'
      : 'settings.deletion.inProgress',
  );
  useAnnouncement(title);
  if (!hasFailed) {
    return (
      <View className="flex-1 items-center justify-center gap-5 px-6">
        <Spinner size="large" color="primary-text" />
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView contentContainerClassName="grow px-5 py-12">
      <EmptyState
        icon={TriangleAlert}
        gradient="funny"
        title={title}
        message={t('settings.deletion.failedMessage')}
      />
      <View className="gap-2">
        <Button
          label={t('common.retry')}
          icon={RotateCcw}
          onPress={() => dispatch(deletionRequested())}
        />
        <Button
          label={t('settings.deletion.notNow')}
          variant="plain"
          size="small"
          onPress={() => dispatch(deletionAbandoned())}
        />
      </View>
    </ScrollView>
  );
}
