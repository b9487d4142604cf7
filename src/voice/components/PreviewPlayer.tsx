import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { WaveformSlider } from '../../components/WaveformSlider';
import { formatDuration } from '../../i18n/format-duration';
import { useSoundPlayback } from '../../playback/use-sound-playback';
import { Teleprompter } from '../../teleprompter/Teleprompter';
import { showToast } from '../../toast/show-toast';
import type { UserSoundDraft } from '../../user-sounds/user-sound';

interface PreviewPlayerProps {
  draft: UserSoundDraft;
  /** Shown above the words. */
  children: React.ReactNode;
}

/** Plays a generated sound at once, with its words on the teleprompter. */
export function PreviewPlayer({
  draft: { temporaryPath, durationMs, transcript, waveformPeaks },
  children,
}: PreviewPlayerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { player, status, positionMs, play, pause, seek } = useSoundPlayback({
    path: temporaryPath,
    durationMs,
    onError: () => showToast('error', t('sound.playbackFailed')),
  });
  const isPlaying = status === 'playing';

  useEffect(play, [play]);

  return (
    <>
      {player}
      <View className="-mx-5 grow justify-center gap-2 py-2">
        {children}
        <Teleprompter
          transcript={transcript}
          waveformPeaks={waveformPeaks}
          durationMs={durationMs}
          positionMs={positionMs}
        />
      </View>
      <Card className="flex-row items-center gap-3 p-3.5">
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'common.pause' : 'common.play')}
          variant="inverse"
          size="large"
          isFilled
          onPress={isPlaying ? pause : play}
        />
        <View className="flex-1">
          <WaveformSlider
            peaks={waveformPeaks}
            height={44}
            playedColor="primary-text"
            positionMs={positionMs}
            durationMs={durationMs}
            onSeek={seek}
          />
        </View>
        <Text variant="detail" color="muted">
          {formatDuration(durationMs)}
        </Text>
      </Card>
    </>
  );
}
