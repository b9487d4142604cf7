import React from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

interface HomeSectionProps {
  title: string;
  children: React.ReactNode;
}

export function HomeSection({
  title,
  children,
}: HomeSectionProps): React.JSX.Element {
  return (
    <View className="mt-6 gap-3">
      <Text role="heading" variant="heading" className="self-start">
        {title}
      </Text>
      {children}
    </View>
  );
}
