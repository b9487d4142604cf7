import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';

interface ClipLayoutProps {
  isWide: boolean;
  areControlsHidden: boolean;
  tools: React.ReactNode;
  children: React.ReactNode;
}

/** Puts Close and the tools beside a tall clip, and above a wide one. */
export function ClipLayout({
  isWide,
  areControlsHidden,
  tools,
  children,
}: ClipLayoutProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opacityClass = areControlsHidden ? 'opacity-0' : 'opacity-100';
  const closeButton = (
    <IconButton
      icon={X}
      label={t('common.close')}
      onPress={navigation.goBack}
    />
  );

  if (isWide) {
    return (
      <View key="wide" className="flex-1 gap-3 px-5 pt-1.5">
        <View className={`flex-row items-start gap-4 ${opacityClass}`}>
          {closeButton}
          {tools}
        </View>
        {children}
      </View>
    );
  }
  return (
    <View key="tall" className="flex-1 flex-row pt-1.5">
      <View className={`w-[60px] items-center ${opacityClass}`}>
        {closeButton}
      </View>
      {children}
      <View className={`min-w-[60px] max-w-24 ${opacityClass}`}>{tools}</View>
    </View>
  );
}
