import React, { memo } from 'react';
import { View } from 'react-native';
import {
  clamp,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { LineRow } from '../layout/layout-line';
import { getSpeakerColor, type Typography } from '../typography';
import { centeringStyle, getBoxStyle } from './box-style';
import { FilledRun } from './FilledRun';
import { SpeakerBadge } from './SpeakerBadge';

interface CueLineProps {
  line: LineRow;
  typography: Typography;
  maxWidth: number;
  isCentered: boolean;
  blockIndex: number;
  blockPosition: SharedValue<number>;
  positionMs: SharedValue<number>;
}

export const CueLine = memo(function CueLineView({
  line,
  typography,
  maxWidth,
  isCentered,
  blockIndex,
  blockPosition,
  positionMs,
}: CueLineProps): React.JSX.Element {
  const fillOpacity = useDerivedValue(() =>
    clamp(blockIndex + 1 - blockPosition.get(), 0, 1),
  );
  // A single word can be wider than the line, which then shrinks to fit.
  const scale = Math.min(1, maxWidth / line.width);
  const margin = isCentered ? 0 : (maxWidth - line.width * scale) / 2;
  const translateX = line.isRightToLeft ? margin : -margin;
  const { width, badge, speaker } = line;
  const height = typography.lineHeight;
  return (
    <View
      style={[
        centeringStyle,
        { width, height, transform: [{ translateX }, { scale }] },
      ]}
    >
      {badge && speaker && (
        <View style={getBoxStyle(badge)}>
          <SpeakerBadge speaker={speaker} size={badge.width} />
        </View>
      )}
      {line.runs.map((run, index) => (
        <FilledRun
          key={index}
          run={run}
          typography={typography}
          fillColor={getSpeakerColor(speaker)}
          fillOpacity={fillOpacity}
          positionMs={positionMs}
        />
      ))}
    </View>
  );
});
