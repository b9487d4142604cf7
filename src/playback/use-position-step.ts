import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns the number of whole steps of `stepMs` in `positionMs`, and renders only when it changes. */
export function usePositionStep(
  positionMs: SharedValue<number>,
  stepMs: number,
): number {
  const [stepCount, setStepCount] = useState(0);
  useAnimatedReaction(
    () => Math.floor(positionMs.get() / stepMs),
    (count, previousCount) => {
      if (count !== previousCount) {
        scheduleOnRN(setStepCount, count);
      }
    },
  );
  return stepCount;
}
