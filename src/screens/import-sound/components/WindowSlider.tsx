import React, { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../components/Text';
import { LeftToRightView } from '../../../direction/LeftToRightView';
import { Waveform } from '../../../components/Waveform';
import { formatDuration } from '../../../i18n/format-duration';
import {
  getWaveformPeaks,
  type ImportSource,
} from '../../../user-sounds/import-source';
import {
  COARSE_STEP_MS,
  getMaxStartMs,
  type ImportWindow,
} from '../../../user-sounds/import-window';
import { createHorizontalPan } from '../create-horizontal-pan';

const WAVEFORM_HEIGHT = 76;
const MIN_TOUCH_WIDTH = 44;
const MIN_SCREEN_READER_STEP_MS = 5000;
/** A screen reader crosses any file in at most this many gestures. */
const MAX_SCREEN_READER_STEP_COUNT = 40;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WindowSliderProps {
  source: ImportSource;
  window: ImportWindow;
  /** What a screen reader says for `window`. */
  valueText: string;
  onMove(startMs: number): void;
}

/** The whole file's waveform, on which the window moves in whole seconds. */
export function WindowSlider({
  source,
  window,
  valueText,
  onMove,
}: WindowSliderProps): React.JSX.Element {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const grabOffsetRef = useRef(0);
  const peaks = useMemo(
    () =>
      getWaveformPeaks(source, { startMs: 0, durationMs: source.durationMs }),
    [source],
  );
  const msPerPoint = source.durationMs / width;
  const windowWidth = window.durationMs / msPerPoint;
  const centerX = window.startMs / msPerPoint + windowWidth / 2;
  const translateX = centerX - width / 2;

  function moveCenterTo(x: number): void {
    const startMs = x * msPerPoint - window.durationMs / 2;
    onMove(Math.round(startMs / COARSE_STEP_MS) * COARSE_STEP_MS);
  }

  const pan = createHorizontalPan()
    .onBegin(({ x }) => {
      const isOnWindow =
        Math.abs(x - centerX) <= Math.max(windowWidth, MIN_TOUCH_WIDTH) / 2;
      grabOffsetRef.current = isOnWindow ? x - centerX : 0;
    })
    .onUpdate(({ x }) => moveCenterTo(x - grabOffsetRef.current));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => moveCenterTo(x));

  function adjustWindow({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs =
      MIN_SCREEN_READER_STEP_MS *
      Math.ceil(
        getMaxStartMs(source.durationMs) /
          MAX_SCREEN_READER_STEP_COUNT /
          MIN_SCREEN_READER_STEP_MS,
      );
    onMove(
      window.startMs +
        (nativeEvent.actionName === 'increment' ? stepMs : -stepMs),
    );
  }

  return (
    <LeftToRightView className="mt-3">
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          accessible
          role="slider"
          aria-label={t('importSound.window')}
          aria-valuemin={0}
          aria-valuemax={getMaxStartMs(source.durationMs)}
          aria-valuenow={window.startMs}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={adjustWindow}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          className="h-[104px] justify-center"
        >
          <View className="opacity-50">
            <Waveform peaks={peaks} height={WAVEFORM_HEIGHT} color="muted" />
          </View>
          <View className="pointer-events-none absolute inset-0 items-center">
            <View
              className="flex-1 items-center justify-center overflow-hidden rounded-xl bg-primary/15"
              style={{ width: windowWidth, transform: [{ translateX }] }}
            >
              <View style={{ width, transform: [{ translateX: -translateX }] }}>
                <Waveform peaks={peaks} height={WAVEFORM_HEIGHT} />
              </View>
              <View className="absolute inset-0 rounded-xl border-[3px] border-primary" />
            </View>
          </View>
        </View>
      </GestureDetector>
      <View aria-hidden className="mt-1 flex-row justify-between">
        {[0, source.durationMs].map(timeMs => (
          <Text key={timeMs} variant="detail" color="muted">
            {formatDuration(timeMs)}
          </Text>
        ))}
      </View>
    </LeftToRightView>
  );
}
