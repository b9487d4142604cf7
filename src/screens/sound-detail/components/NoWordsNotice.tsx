import Music from 'lucide-react-native/icons/music';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

export function NoWordsNotice(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-1 pt-4">
      <View className="mb-2 rounded-full bg-card p-4">
        <Icon icon={Music} size={28} color="primary-text" />
      </View>
      <Text variant="heading" className="text-center">
        {t('soundDetail.noWordsTitle')}
      </Text>
      <Text color="muted" className="text-center">
        {t('soundDetail.noWordsMessage')}
      </Text>
    </View>
  );
}
