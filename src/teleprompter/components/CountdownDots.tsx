import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { usePalette } from '../../theme/theme';
import type { CountdownRow } from '../layout/cue-timeline';
import { getSpeakerColor } from '../typography';
import { centeringStyle, getBoxStyle } from './box-style';

const DOT_INDEXES = [0, 1, 2];
const DOT_SIZE_RATIO = 0.4;
const DOT_SPACING_RATIO = 0.8;
/** The part of its interval in which a dot lights up. */
const LIGHT_UP_FRACTION = 0.4;
const LIT_GROWTH = 0.25;
const FADE_OUT_MS = 150;

interface DotProps {
  index: number;
  size: number;
  centerX: number;
  color: string;
  /** The countdown's progress, from 0 to the number of dots. */
  elapsedCount: DerivedValue<number>;
}

function Dot({
  index,
  size,
  centerX,
  color,
  elapsedCount,
}: DotProps): React.JSX.Element {
  const growth = useReducedMotion() ? 0 : LIT_GROWTH;
  const litStyle = useAnimatedStyle(() => {
    const opacity = clamp(
      (elapsedCount.get() - index) / LIGHT_UP_FRACTION,
      0,
      1,
    );
    return { opacity, transform: [{ scale: 1 + growth * opacity }] };
  });
  return (
    <View
      className="aspect-square rounded-full bg-foreground/40"
      style={getBoxStyle({ centerX, width: size })}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { borderRadius: size, backgroundColor: color },
          litStyle,
        ]}
      />
    </View>
  );
}

interface CountdownDotsProps {
  countdown: CountdownRow;
  fontSize: number;
  /** Hides the dots at position 0. */
  isHiddenWhenIdle: boolean;
  positionMs: SharedValue<number>;
}

/** Three dots that light up at equal intervals; the next word starts on the fourth beat. */
export function CountdownDots({
  countdown: { startMs, endMs, speaker, isRightToLeft },
  fontSize,
  isHiddenWhenIdle,
  positionMs,
}: CountdownDotsProps): React.JSX.Element {
  const color = usePalette()[getSpeakerColor(speaker)];
  const elapsedCount = useDerivedValue(
    () =>
      DOT_INDEXES.length *
      clamp((positionMs.get() - startMs) / Math.max(1, endMs - startMs), 0, 1),
  );
  const style = useAnimatedStyle(() => {
    const isHidden = positionMs.get() === 0 && isHiddenWhenIdle;
    const opacity = clamp(1 - (positionMs.get() - endMs) / FADE_OUT_MS, 0, 1);
    return { opacity: isHidden ? 0 : opacity };
  });
  const spacing = fontSize * DOT_SPACING_RATIO * (isRightToLeft ? -1 : 1);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, centeringStyle, style]}>
      {DOT_INDEXES.map(index => (
        <Dot
          key={index}
          index={index}
          size={fontSize * DOT_SIZE_RATIO}
          centerX={(index - 1) * spacing}
          color={color}
          elapsedCount={elapsedCount}
        />
      ))}
    </Animated.View>
  );
}
