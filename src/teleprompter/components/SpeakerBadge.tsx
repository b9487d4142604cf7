import React from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/theme';
import { getSpeakerColor } from '../typography';
import { CueText } from './CueText';

const LETTER_SIZE_RATIO = 0.6;

interface SpeakerBadgeProps {
  speaker: 'A' | 'B';
  size: number;
}

export function SpeakerBadge({
  speaker,
  size,
}: SpeakerBadgeProps): React.JSX.Element {
  const palette = usePalette();
  const backgroundColor = palette[getSpeakerColor(speaker)];
  const fontSize = size * LETTER_SIZE_RATIO;
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <CueText style={{ color: palette.background, fontSize }}>
        {speaker}
      </CueText>
    </View>
  );
}
