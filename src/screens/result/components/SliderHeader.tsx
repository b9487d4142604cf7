import React from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

interface SliderHeaderProps {
  label: string;
  valueText: string;
}

export function SliderHeader({
  label,
  valueText,
}: SliderHeaderProps): React.JSX.Element {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="strong" className="shrink" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text variant="strong" color="primary-text" maxFontSizeMultiplier={1.4}>
        {valueText}
      </Text>
    </View>
  );
}
