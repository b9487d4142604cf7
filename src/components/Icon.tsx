import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { usePalette, type ColorToken } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'foreground',
  isFilled = false,
}: IconProps): React.JSX.Element {
  const hexColor = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={hexColor} fill={isFilled ? hexColor : 'none'} />
    </View>
  );
}
