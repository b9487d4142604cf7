import React from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { formatDuration } from '../../../i18n/format-duration';
import { usePositionStep } from '../../../playback/use-position-step';
import { Pill } from './Pill';

interface TimeLabelProps {
  positionMs: SharedValue<number>;
  soundDurationMs: number;
  speed: number;
}

/** Shows the take's elapsed and total wall time. It renders once a second. */
export function TimeLabel({
  positionMs,
  soundDurationMs,
  speed,
}: TimeLabelProps): React.JSX.Element {
  const elapsedSeconds = usePositionStep(positionMs, 1000 / speed);
  const elapsedTime = formatDuration(elapsedSeconds * 1000);
  return (
    <Pill
      role="timer"
      leading={<View className="h-2 w-2 rounded-full bg-record" />}
      label={`${elapsedTime} / ${formatDuration(soundDurationMs * speed)}`}
    />
  );
}
