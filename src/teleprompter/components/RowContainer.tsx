import React from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { AnimatedRow } from '../layout/row-keyframes';
import { centeringStyle } from './box-style';

interface RowContainerProps {
  keyframes: AnimatedRow['keyframes'];
  height: number;
  blockPosition: SharedValue<number>;
  children: React.ReactNode;
}

/** Moves, scales and fades a row between its keyframes, without any layout. */
export function RowContainer({
  keyframes,
  height,
  blockPosition,
  children,
}: RowContainerProps): React.JSX.Element {
  const style = useAnimatedStyle(() => {
    const position = clamp(blockPosition.get(), 0, keyframes.length - 1);
    const from = keyframes[Math.floor(position)];
    const to = keyframes[Math.ceil(position)];
    const blend = (key: keyof typeof from): number =>
      from[key] + (to[key] - from[key]) * (position % 1);
    return {
      opacity: blend('opacity'),
      transform: [
        { translateY: blend('centerY') - height / 2 },
        { scale: blend('scale') },
      ],
    };
  });
  return (
    <Animated.View style={[styles.row, centeringStyle, { height }, style]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
});
