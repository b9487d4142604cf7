import React from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

interface ProgressClipProps {
  /** The width of the parent, which the clip fills. */
  width: number;
  visibleWidth: DerivedValue<number>;
  /** Reveals from the right edge, whatever the direction of the interface. */
  isRightToLeft?: boolean;
  children: React.ReactNode;
}

/**
 * Shows the first `visibleWidth` points of its children. The clip moves one way and
 * its content the other, so a frame changes two transforms and needs no layout.
 */
export function ProgressClip({
  width,
  visibleWidth,
  isRightToLeft = false,
  children,
}: ProgressClipProps): React.JSX.Element {
  const sign = isRightToLeft ? -1 : 1;
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: sign * (visibleWidth.get() - width) }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: sign * (width - visibleWidth.get()) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
