import React from 'react';
import { View } from 'react-native';
import type { Sound } from '../../../api/types';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { WaveformSlider } from '../../../components/WaveformSlider';
import { formatDuration } from '../../../i18n/format-duration';
import { PreviewButton } from '../../../playback/PreviewButton';
import { usePositionStep } from '../../../playback/use-position-step';
import type { SoundPreview } from '../../../playback/use-sound-preview';
import { useSoundTitle } from '../../../sounds/use-sound-title';

const SECOND_MS = 1000;

interface PlayerCardProps {
  sound: Sound;
  preview: SoundPreview;
}

export function PlayerCard({
  sound,
  preview,
}: PlayerCardProps): React.JSX.Element {
  const title = useSoundTitle(sound);
  const status = preview.getStatus(sound);
  const elapsedMs = usePositionStep(preview.positionMs, SECOND_MS) * SECOND_MS;
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <PreviewButton
        title={title}
        status={status}
        variant="inverse"
        size="large"
        onPress={() => preview.toggle(sound)}
      />
      <View className="flex-1">
        <WaveformSlider
          peaks={sound.waveformPeaks}
          height={44}
          color="muted"
          playedColor="primary-text"
          positionMs={preview.positionMs}
          durationMs={sound.durationMs}
          onSeek={positionMs => preview.playFrom(sound, positionMs)}
        />
      </View>
      <Text
        aria-hidden
        variant="detail"
        color="muted"
        className="min-w-8 text-center"
      >
        {formatDuration(status === 'idle' ? sound.durationMs : elapsedMs)}
      </Text>
    </Card>
  );
}
