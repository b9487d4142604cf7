import React from 'react';
import type { SoundMood } from '../../../api/types';
import { Gradient } from '../../../components/Gradient';
import { GRADIENTS } from '../../../theme/gradients';
import { useThemeScheme } from '../../../theme/theme';

const OPACITY_BY_SCHEME = { dark: 0.42, light: 0.22 };
const HEIGHT_RATIO = 0.48;

interface MoodBackdropProps {
  mood: SoundMood;
}

export function MoodBackdrop({ mood }: MoodBackdropProps): React.JSX.Element {
  const [startColor, endColor] = GRADIENTS[mood];
  // Orange turns brown on the dark background, so that mood takes its other color.
  const color = mood === 'funny' ? endColor : startColor;
  return (
    <Gradient
      stops={[
        { offset: 0, color, opacity: OPACITY_BY_SCHEME[useThemeScheme()] },
        { offset: HEIGHT_RATIO, color, opacity: 0 },
      ]}
    />
  );
}
