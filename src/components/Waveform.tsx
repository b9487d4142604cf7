import React, { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { LeftToRightView } from '../direction/LeftToRightView';
import { usePalette, type ColorToken } from '../theme/theme';
import { ProgressClip } from './ProgressClip';
import { BAR_WIDTH, createWaveformPath } from './waveform-path';

const PLAYHEAD_WIDTH = 3;
const UNPLAYED_OPACITY = 0.4;

export interface WaveformProps {
  /** Values from 0 to 1. */
  peaks: number[];
  height?: number;
  color?: ColorToken;
  /** With `durationMs`, draws the played part in `playedColor` and dims the rest. */
  positionMs?: DerivedValue<number>;
  durationMs?: number;
  playedColor?: ColorToken;
  hasPlayhead?: boolean;
}

/** Fills the available width. Time runs left to right in every language. */
export function Waveform({
  peaks,
  height = 36,
  color = 'foreground',
  positionMs,
  durationMs = 1,
  playedColor = color,
  hasPlayhead = false,
}: WaveformProps): React.JSX.Element {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const path = useMemo(
    () => createWaveformPath(peaks, width, height),
    [height, peaks, width],
  );
  const playedWidth = useDerivedValue(
    () => clamp((positionMs?.get() ?? 0) / durationMs, 0, 1) * width,
  );
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playedWidth.get() - width / 2 }],
  }));
  const renderBars = (token: ColorToken, opacity = 1): React.JSX.Element => (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={path}
        stroke={palette[token]}
        strokeOpacity={opacity}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
  return (
    <LeftToRightView
      aria-hidden
      className="pointer-events-none items-center self-stretch"
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {renderBars(color, positionMs ? UNPLAYED_OPACITY : 1)}
      {positionMs && (
        <ProgressClip width={width} visibleWidth={playedWidth}>
          {renderBars(playedColor)}
        </ProgressClip>
      )}
      {hasPlayhead && (
        <Animated.View style={playheadStyle}>
          <View
            className="-mt-1.5 rounded-full bg-foreground"
            style={{ width: PLAYHEAD_WIDTH, height: height + 12 }}
          />
        </Animated.View>
      )}
    </LeftToRightView>
  );
}
