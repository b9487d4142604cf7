import React, { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen } from '../../../components/Screen';
import { getLookMatrix } from '../../../looks/looks';
import { getCaptureFrameRate } from '../../../recording/recording-options';
import { useServices } from '../../../services/services-context';
import { selectSettings } from '../../../settings/settings-slice';
import type { DubbableSound } from '../../../sounds/dubbable-sound';
import { Teleprompter } from '../../../teleprompter/Teleprompter';
import { TeleprompterScrim } from '../../../teleprompter/TeleprompterScrim';
import { useCameraTake, type RecordedTake } from '../hooks/use-camera-take';
import { useKeepAwake } from '../hooks/use-keep-awake';
import { CameraHeader } from './CameraHeader';
import { ControlsScrim } from './ControlsScrim';
import { NoCameraNotice } from './NoCameraNotice';
import { SetupControls } from './SetupControls';
import { SoundNotice } from './SoundNotice';
import { TakeOverlay } from './TakeOverlay';

interface ViewfinderProps {
  sound: DubbableSound;
  isDownloaded: boolean;
  onRecorded(take: RecordedTake): void;
  onClose(): void;
}

export function Viewfinder({
  sound,
  isDownloaded,
  onRecorded,
  onClose,
}: ViewfinderProps): React.JSX.Element {
  const { camera } = useServices();
  const { cameraPosition, speed, lookId } = useSelector(selectSettings);
  const colorMatrix = useMemo(() => getLookMatrix(lookId), [lookId]);
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const take = useCameraTake(sound, isDownloaded, onRecorded);
  const { playback } = take;
  const isIdle = take.state.phase === 'idle';

  useKeepAwake();

  if (isIdle && isCameraUnavailable) {
    return (
      <NoCameraNotice
        onRetry={() => {
          playback.stop();
          setIsCameraUnavailable(false);
        }}
        onClose={onClose}
      />
    );
  }
  if (isIdle && playback.status === 'failed') {
    return (
      <SoundNotice
        problem="unplayable"
        onRetry={playback.stop}
        onClose={onClose}
      />
    );
  }
  return (
    <Screen
      isAlwaysDark
      backdrop={
        <>
          <camera.Preview
            position={cameraPosition}
            frameRate={getCaptureFrameRate(speed)}
            colorMatrix={colorMatrix}
            onRecorderChange={take.setRecorder}
            onUnavailable={() => setIsCameraUnavailable(true)}
          />
          <ControlsScrim isTakeActive={!isIdle} />
        </>
      }
    >
      {playback.player}
      <View testID="viewfinder" className="flex-1">
        {/* The header floats in the space of the previous line, so the reading line never moves. */}
        {isIdle && playback.status !== 'playing' && (
          <CameraHeader sound={sound} onClose={onClose} />
        )}
        <View className="pointer-events-none px-5 pt-6">
          <View className="absolute inset-x-0 -top-24 bottom-0">
            <TeleprompterScrim />
          </View>
          <Teleprompter
            transcript={sound.transcript}
            waveformPeaks={sound.waveformPeaks}
            durationMs={sound.durationMs}
            positionMs={playback.positionMs}
            showsLeadIn={!isIdle && take.state.phase !== 'finishing'}
          />
        </View>
        {isIdle ? (
          <SetupControls
            take={take}
            isDownloaded={isDownloaded}
            onBackPress={onClose}
          />
        ) : (
          <TakeOverlay
            take={take}
            soundDurationMs={sound.durationMs}
            speed={speed}
          />
        )}
      </View>
    </Screen>
  );
}
