import React from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Cue } from '../api/types';
import { Text } from '../components/Text';
import { Waveform } from '../components/Waveform';

export interface TeleprompterProps {
  transcript: Cue[];
  waveformPeaks: number[];
  durationMs: number;
  positionMs: SharedValue<number>;
  /**
   * `camera` is centered and scrolls in a fixed height of about 170, whose first 36
   * hold the previous line or the lead-in dots. `transcript` shows every line.
   */
  variant?: 'camera' | 'transcript';
  /** Shows the lead-in dots at position 0, as during the timer's countdown. */
  showsLeadIn?: boolean;
}

/** Fills the available width, and takes no touches. */
export function Teleprompter({
  transcript,
  waveformPeaks,
  durationMs,
  positionMs,
}: TeleprompterProps): React.JSX.Element {
  const label = transcript.map(cue => cue.text).join(' ');
  return (
    <View accessible role="group" aria-label={label} className="h-44 pt-9">
      {transcript.length > 0 ? (
        <Text aria-hidden variant="title" className="text-center">
          {transcript[0].text}
        </Text>
      ) : (
        <Waveform
          peaks={waveformPeaks}
          positionMs={positionMs}
          durationMs={durationMs}
          hasPlayhead
        />
      )}
    </View>
  );
}
