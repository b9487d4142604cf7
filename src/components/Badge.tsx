import React from 'react';
import { View } from 'react-native';
import { SURFACES, type SurfaceVariant } from './surface-variants';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  variant?: SurfaceVariant;
}

export function Badge({
  label,
  variant = 'primary',
}: BadgeProps): React.JSX.Element {
  const { backgroundClass, contentColor } = SURFACES[variant];
  return (
    <View className={`rounded-full px-2.5 py-1 ${backgroundClass}`}>
      <Text variant="caption" color={contentColor}>
        {label}
      </Text>
    </View>
  );
}
