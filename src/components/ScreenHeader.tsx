import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  trailing?: React.ReactNode;
}

/** The header of a pushed screen: Back, a centered title and optional actions. */
export function ScreenHeader({
  title,
  trailing,
}: ScreenHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-5 py-2">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="strong" className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}
