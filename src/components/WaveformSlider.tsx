import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { formatDuration } from '../i18n/format-duration';
import { usePositionStep } from '../playback/use-position-step';
import { Waveform, type WaveformProps } from './Waveform';

const STEP_MS = 1000;
const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WaveformSliderProps extends WaveformProps {
  positionMs: SharedValue<number>;
  durationMs: number;
  /** Called on a tap, at the end of a drag, and for each step of a screen reader. */
  onSeek(positionMs: number): void;
}

/** A waveform on which the user can seek. */
export function WaveformSlider({
  positionMs,
  durationMs,
  onSeek,
  ...waveformProps
}: WaveformSliderProps): React.JSX.Element {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const stepIndex = usePositionStep(positionMs, STEP_MS);
  const dragPositionMs = useSharedValue<number | null>(null);
  const displayedPositionMs = useDerivedValue(
    () => dragPositionMs.get() ?? positionMs.get(),
  );

  const getPositionMs = (x: number): number =>
    clamp(x / width, 0, 1) * durationMs;
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => dragPositionMs.set(getPositionMs(x)))
    .onEnd(({ x }, isSuccess) => isSuccess && onSeek(getPositionMs(x)))
    .onFinalize(() => dragPositionMs.set(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSeek(getPositionMs(x)));

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const stepCount = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clamp((stepIndex + stepCount) * STEP_MS, 0, durationMs));
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={t('teleprompter.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationMs / STEP_MS)}
        aria-valuenow={stepIndex}
        aria-valuetext={t('teleprompter.positionValue', {
          position: formatDuration(stepIndex * STEP_MS),
          duration: formatDuration(durationMs),
        })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustPosition}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        className="min-h-11 justify-center self-stretch"
      >
        <Waveform
          {...waveformProps}
          positionMs={displayedPositionMs}
          durationMs={durationMs}
        />
      </View>
    </GestureDetector>
  );
}
