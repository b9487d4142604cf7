import { useCallback, useMemo } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { advancePosition } from './advance-position';
import type { ClockAnchor } from './playback-clock';

export interface DisplayedPosition {
  positionMs: SharedValue<number>;
  /** Starts or stops the frame loop. */
  setActive(isActive: boolean): void;
  /** Advances the position from `anchor`, whose `timeMs` must be the current time. */
  followAnchor(anchor: ClockAnchor): void;
  /** Stops advancing, at `positionMs` when it is given. */
  freeze(positionMs?: number): void;
}

/** Interpolates the audio position on the UI thread, on every frame. */
export function useDisplayedPosition(durationMs: number): DisplayedPosition {
  const positionMs = useSharedValue(0);
  const uiAnchor = useSharedValue<ClockAnchor | null>(null);
  // The UI runtime's `performance.now()` minus that of JavaScript. On iOS only the
  // former counts the device's sleep, so the offset is measured in each playback:
  // it is the lowest difference seen, since scheduling only adds to it.
  const clockOffsetMs = useSharedValue(Infinity);

  const frameCallback = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }: FrameInfo) => {
        'worklet';
        const anchor = uiAnchor.get();
        if (anchor) {
          const nextPositionMs = advancePosition(
            positionMs.get(),
            anchor,
            performance.now(),
            timeSincePreviousFrame ?? 0,
          );
          positionMs.set(Math.min(nextPositionMs, durationMs));
        }
      },
      [durationMs, positionMs, uiAnchor],
    ),
    false,
  );

  return useMemo(
    () => ({
      positionMs,
      setActive: frameCallback.setActive,
      followAnchor(anchor) {
        scheduleOnUI(() => {
          'worklet';
          const offsetMs = Math.min(
            clockOffsetMs.get(),
            performance.now() - anchor.timeMs,
          );
          clockOffsetMs.set(offsetMs);
          uiAnchor.set({ ...anchor, timeMs: anchor.timeMs + offsetMs });
        });
      },
      freeze(frozenPositionMs) {
        scheduleOnUI(() => {
          'worklet';
          uiAnchor.set(null);
          clockOffsetMs.set(Infinity);
          positionMs.set(frozenPositionMs ?? positionMs.get());
        });
      },
    }),
    [clockOffsetMs, frameCallback, positionMs, uiAnchor],
  );
}
