import React from 'react';
import { ScrollView, View } from 'react-native';
import type { Sound } from '../../../api/types';
import { LeftToRightView } from '../../../direction/LeftToRightView';
import { useSoundPreview } from '../../../playback/use-sound-preview';
import { Teleprompter } from '../../../teleprompter/Teleprompter';
import { useTranscriptScroll } from '../hooks/use-transcript-scroll';
import { NoWordsNotice } from './NoWordsNotice';
import { PlayerCard } from './PlayerCard';
import { SoundSummary } from './SoundSummary';

const PLAYER_CARD_INDEXES = [1];

interface SoundPlayerProps {
  sound: Sound;
}

/** The summary, the player and the transcript, which scrolls under the player. */
export function SoundPlayer({ sound }: SoundPlayerProps): React.JSX.Element {
  const preview = useSoundPreview();
  const scrollProps = useTranscriptScroll(sound.transcript, preview.positionMs);
  return (
    <>
      <ScrollView
        {...scrollProps}
        stickyHeaderIndices={PLAYER_CARD_INDEXES}
        contentContainerClassName="grow px-5 pb-4"
      >
        <SoundSummary sound={sound} />
        <View>
          <LeftToRightView>
            <PlayerCard sound={sound} preview={preview} />
          </LeftToRightView>
        </View>
        {sound.transcript.length > 0 ? (
          <View className="pt-6">
            <Teleprompter
              variant="transcript"
              transcript={sound.transcript}
              waveformPeaks={sound.waveformPeaks}
              durationMs={sound.durationMs}
              positionMs={preview.positionMs}
            />
          </View>
        ) : (
          <NoWordsNotice />
        )}
      </ScrollView>
      {preview.player}
    </>
  );
}
