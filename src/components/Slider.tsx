import NativeSlider from '@react-native-community/slider';
import React, { useState } from 'react';
import { View } from 'react-native';
import { LeftToRightView } from '../direction/LeftToRightView';
import { usePalette } from '../theme/theme';

const THUMB_SIZE = 24;
const TRACK_INSET = { marginHorizontal: THUMB_SIZE / 2 };
const TOUCH_TARGET = { height: 44 };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** What a screen reader says for `value`. */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  /** The change that one screen reader gesture makes. */
  accessibilityStep?: number;
  isDisabled?: boolean;
  onDrag(value: number): void;
  onRelease(value: number): void;
}

/** The track fills from 0 to `value`, so a signed range fills from its middle. */
export function Slider({
  label,
  valueText,
  value,
  minimum,
  maximum,
  step,
  accessibilityStep = step,
  isDisabled = false,
  onDrag,
  onRelease,
}: SliderProps): React.JSX.Element {
  const palette = usePalette();
  // The library moves its own thumb during a drag; echoing late values back would fight it.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const range = maximum - minimum;
  const fillStyle = {
    left: `${(100 * (Math.min(value, 0) - minimum)) / range}%`,
    width: `${(100 * Math.abs(value)) / range}%`,
  } as const;
  // The library treats a value of 0 as unset, so it gets step indexes that start at 0.
  const getValue = (stepIndex: number): number =>
    minimum + Math.round(stepIndex) * step;

  function adjustValue(actionName: string): void {
    const change =
      actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    if (!isDisabled) {
      onRelease(Math.min(Math.max(value + change, minimum), maximum));
    }
  }

  return (
    <LeftToRightView
      accessible
      role="slider"
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuemin={minimum}
      aria-valuemax={maximum}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={event => adjustValue(event.nativeEvent.actionName)}
      className={`justify-center ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className="absolute inset-x-0 h-1 rounded-full bg-muted/30"
        style={TRACK_INSET}
      >
        <View
          className="absolute h-1 rounded-full bg-primary"
          style={fillStyle}
        />
      </View>
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          disabled={isDisabled}
          step={1}
          maximumValue={range / step}
          value={((dragStartValue ?? value) - minimum) / step}
          onSlidingStart={() => setDragStartValue(value)}
          onValueChange={stepIndex => onDrag(getValue(stepIndex))}
          onSlidingComplete={stepIndex => {
            setDragStartValue(null);
            onRelease(getValue(stepIndex));
          }}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={palette.foreground}
          thumbSize={THUMB_SIZE}
          style={TOUCH_TARGET}
        />
      </View>
    </LeftToRightView>
  );
}
