import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { ProgressClip } from '../../components/ProgressClip';
import { usePalette, type ColorToken } from '../../theme/theme';
import type { TextRun } from '../layout/layout-line';
import { BLEED_RATIO } from '../layout/text-metrics';
import type { Typography } from '../typography';
import { centeringStyle, getBoxStyle } from './box-style';
import { CueText } from './CueText';

interface FilledRunProps {
  run: TextRun;
  typography: Typography;
  fillColor: ColorToken;
  fillOpacity: DerivedValue<number>;
  positionMs: SharedValue<number>;
}

/** Draws a run twice, and clips the copy in `fillColor` to what has been spoken. */
export function FilledRun({
  run,
  typography,
  fillColor,
  fillOpacity,
  positionMs,
}: FilledRunProps): React.JSX.Element {
  const palette = usePalette();
  const { fillTimesMs, fillWidths } = run;
  const fillWidth = useDerivedValue(() =>
    interpolate(positionMs.get(), fillTimesMs, fillWidths, 'clamp'),
  );
  const fillStyle = useAnimatedStyle(() => ({ opacity: fillOpacity.get() }));
  const paddingVertical = typography.fontSize * BLEED_RATIO;
  const height = typography.lineHeight + 2 * paddingVertical;

  const renderTexts = (color: ColorToken): React.JSX.Element => (
    <View style={[StyleSheet.absoluteFill, centeringStyle]}>
      {run.texts.map((box, index) => (
        <CueText
          key={index}
          style={[
            typography,
            getBoxStyle(box),
            { color: palette[color], paddingVertical },
          ]}
        >
          {box.text}
        </CueText>
      ))}
    </View>
  );
  return (
    <View style={[getBoxStyle(run), { height }]}>
      {renderTexts('foreground')}
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <ProgressClip
          width={run.width}
          visibleWidth={fillWidth}
          isRightToLeft={run.isRightToLeft}
        >
          {renderTexts(fillColor)}
        </ProgressClip>
      </Animated.View>
    </View>
  );
}
