import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import React from 'react';
import { View } from 'react-native';
import { useIsRightToLeft } from '../direction/direction';
import { usePalette, type ColorToken } from '../theme/theme';

/** Glyphs that point along the reading direction. Playback and clock glyphs do not. */
const DIRECTIONAL_GLYPHS = new Set([ChevronLeft, ChevronRight, Undo2]);
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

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
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_GLYPHS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && MIRRORED_STYLE}>
      <Glyph size={size} color={hexColor} fill={isFilled ? hexColor : 'none'} />
    </View>
  );
}
