import React from 'react';
import { View } from 'react-native';
import { Gradient } from '../components/Gradient';
import { usePalette } from '../theme/theme';

/** Over a white wall, this leaves the next line a contrast above 4.5. */
const SCRIM_OPACITY = 0.72;
const FADE_STOP_COUNT = 13;

/** Darkens its parent, behind the siblings that follow it, and fades out below it. */
export function TeleprompterScrim(): React.JSX.Element {
  const { scrim } = usePalette();
  // A cosine fade has no visible edge at either end.
  const fadeStops = Array.from({ length: FADE_STOP_COUNT }, (_, index) => {
    const offset = index / (FADE_STOP_COUNT - 1);
    const opacity = (SCRIM_OPACITY * (1 + Math.cos(offset * Math.PI))) / 2;
    return { offset, color: scrim, opacity };
  });
  return (
    <View className="pointer-events-none absolute inset-0 -bottom-32">
      <View className="flex-1 bg-scrim" style={{ opacity: SCRIM_OPACITY }} />
      <View className="h-40">
        <Gradient stops={fadeStops} />
      </View>
    </View>
  );
}
