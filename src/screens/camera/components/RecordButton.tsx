import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

interface RecordButtonProps {
  isDisabled: boolean;
  onPress(): void;
}

export function RecordButton({
  isDisabled,
  onPress,
}: RecordButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('camera.record')}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-[84px] w-[84px] rounded-full border-[5px] border-white p-1 active:opacity-70 ${
        isDisabled ? 'opacity-40' : ''
      }`}
    >
      <View className="flex-1 rounded-full bg-record" />
    </Pressable>
  );
}
