import {
  ReduceMotion,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { getActiveBlockIndex } from './layout/cue-timeline';

const SPRING = {
  mass: 0.9,
  stiffness: 200,
  damping: 31,
  overshootClamping: true,
};
const FADE = { duration: 200, reduceMotion: ReduceMotion.Never };
const FADE_START_OPACITY = 0.3;

export interface ScrollPosition {
  /** The index of the active block, fractional while one block gives way to the next. */
  blockPosition: SharedValue<number>;
  opacity: SharedValue<number>;
}

/** Springs to each block as it arrives. A seek, or Reduce Motion, fades to it instead. */
export function useScrollPosition(
  arrivalTimesMs: number[],
  positionMs: SharedValue<number>,
): ScrollPosition {
  const isMotionReduced = useReducedMotion();
  const blockPosition = useSharedValue(getActiveBlockIndex(arrivalTimesMs, 0));
  const opacity = useSharedValue(1);
  useAnimatedReaction(
    () => getActiveBlockIndex(arrivalTimesMs, positionMs.get()),
    (index, previousIndex) => {
      if (previousIndex === null) {
        blockPosition.set(index);
      } else if (index === previousIndex + 1 && !isMotionReduced) {
        blockPosition.set(withSpring(index, SPRING));
      } else if (index !== previousIndex) {
        blockPosition.set(index);
        opacity.set(FADE_START_OPACITY);
        opacity.set(withTiming(1, FADE));
      }
    },
  );
  return { blockPosition, opacity };
}
