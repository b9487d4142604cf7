import React, { useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatDuration } from '../../../i18n/format-duration';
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
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useAnimatedReaction(
    () => Math.floor((positionMs.get() * speed) / 1000),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) {
        scheduleOnRN(setElapsedSeconds, seconds);
      }
    },
  );
  const elapsedTime = formatDuration(elapsedSeconds * 1000);
  return (
    <Pill
      role="timer"
      leading={<View className="h-2 w-2 rounded-full bg-record" />}
      label={`${elapsedTime} / ${formatDuration(soundDurationMs * speed)}`}
    />
  );
}
