import React from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  leading?: React.ReactNode;
  trailing?: React.ReactNode;
}

export function TabHeader({
  title,
  leading,
  trailing,
}: TabHeaderProps): React.JSX.Element {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 py-2">
      {leading}
      <View className="flex-1 items-start">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
