import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../../theme/theme';

const SIZE = 84;
const STROKE_WIDTH = 5;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface StopButtonProps {
  positionMs: SharedValue<number>;
  durationMs: number;
  /** Shows a full ring, whatever `positionMs` is. */
  isComplete: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** Its ring fills with the sound's position, on the UI thread. */
export function StopButton({
  positionMs,
  durationMs,
  isComplete,
  isDisabled,
  onPress,
}: StopButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const palette = usePalette();
  const progressProps = useAnimatedProps(() => {
    const fraction = isComplete ? 1 : positionMs.get() / durationMs;
    return { strokeDashoffset: CIRCUMFERENCE * (1 - fraction) };
  });
  return (
    <Pressable
      role="button"
      aria-label={t('camera.stop')}
      disabled={isDisabled}
      onPress={onPress}
      className="h-[84px] w-[84px] items-center justify-center rounded-full bg-scrim/60 active:opacity-70"
    >
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.white} strokeOpacity={0.35} />
          <AnimatedCircle
            {...RING}
            stroke={palette.record}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={progressProps}
          />
        </Svg>
      </View>
      <View className="h-8 w-8 rounded-lg bg-record" />
    </Pressable>
  );
}
