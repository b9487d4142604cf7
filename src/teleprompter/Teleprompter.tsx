import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Cue } from '../api/types';
import { Text } from '../components/Text';
import { Waveform } from '../components/Waveform';
import { MeasuredCues } from './components/MeasuredCues';
import { getReadingLineTop, getScrollingHeight } from './layout/row-keyframes';
import { useTypography, type TeleprompterVariant } from './typography';

const WAVEFORM_HEIGHT_RATIO = 1.8;

export interface TeleprompterProps {
  transcript: Cue[];
  waveformPeaks: number[];
  durationMs: number;
  positionMs: SharedValue<number>;
  /**
   * `camera` and the smaller `compact` are centered and scroll in a fixed height, whose
   * top row holds the previous line or the lead-in dots and is empty at position 0.
   * `transcript` is start-aligned and as tall as all of its lines.
   */
  variant?: TeleprompterVariant;
  /** Shows the lead-in dots at position 0, as during the timer's countdown. */
  showsLeadIn?: boolean;
}

/**
 * Shows a sound's words in sync with `positionMs`, without a React commit while it plays.
 * A screen reader reads the whole transcript as one element and announces no change,
 * because speech would cover the sound.
 */
export const Teleprompter = memo(function TeleprompterView({
  transcript,
  waveformPeaks,
  durationMs,
  positionMs,
  variant = 'camera',
  showsLeadIn = false,
}: TeleprompterProps): React.JSX.Element {
  const { t } = useTranslation();
  const typography = useTypography(variant, transcript);
  const { lineHeight } = typography;
  const isScrolling = variant !== 'transcript';
  const hasWords = transcript.some(cue => cue.text.trim() !== '');
  const cueLabels = transcript.map(({ speaker, text }) =>
    speaker ? t('teleprompter.speakerCue', { speaker, text }) : text,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={hasWords ? cueLabels.join(' ') : t('teleprompter.noWords')}
      className="pointer-events-none self-stretch"
      style={isScrolling && { minHeight: getScrollingHeight(lineHeight) }}
    >
      {hasWords ? (
        <MeasuredCues
          transcript={transcript}
          typography={typography}
          isScrolling={isScrolling}
          showsLeadIn={showsLeadIn}
          positionMs={positionMs}
        />
      ) : (
        <View aria-hidden className="gap-3">
          {isScrolling && (
            <View style={{ paddingTop: getReadingLineTop(lineHeight) + 8 }}>
              <Waveform
                peaks={waveformPeaks}
                height={lineHeight * WAVEFORM_HEIGHT_RATIO}
                playedColor="speaker-a"
                positionMs={positionMs}
                durationMs={durationMs}
                hasPlayhead
              />
            </View>
          )}
          <Text variant="label" className="text-center opacity-80">
            {t('teleprompter.noWords')}
          </Text>
        </View>
      )}
    </View>
  );
});
