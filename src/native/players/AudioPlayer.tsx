import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { AudioPlayerProps } from '../../services/players';
import { resolveUri } from '../paths';
import { createPlaybackError } from './playback-error';
import { useSystemPause } from './use-system-pause';

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0 },
});

export function AudioPlayer({
  ref,
  path,
  rate,
  isPlaying,
  onLoad,
  onProgress,
  onBufferingChange,
  onEnd,
  onInterruption,
  onError,
}: AudioPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const [isBuffering, setIsBuffering] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);
  const handlePlaybackState = useSystemPause(
    isPlaying && !isBuffering && !hasEnded,
    onInterruption,
  );

  useImperativeHandle(
    ref,
    () => ({
      seek(positionMs) {
        setHasEnded(false);
        videoRef.current?.seek(positionMs / 1000);
      },
    }),
    [],
  );

  function interruptPlayback(): void {
    if (isPlaying) {
      onInterruption();
    }
  }

  return (
    <Video
      ref={videoRef}
      source={{ uri: resolveUri(path) }}
      style={styles.hidden}
      paused={!isPlaying}
      rate={rate}
      ignoreSilentSwitch="ignore"
      // Makes iOS start at `rate`, without passing through rate 1.
      automaticallyWaitsToMinimizeStalling={false}
      progressUpdateInterval={50}
      onLoad={() => onLoad()}
      onProgress={event => onProgress(event.currentTime * 1000)}
      onBuffer={event => {
        setIsBuffering(event.isBuffering);
        onBufferingChange(event.isBuffering);
      }}
      onEnd={() => {
        setHasEnded(true);
        onEnd();
      }}
      onPlaybackStateChanged={event => handlePlaybackState(event.isPlaying)}
      onAudioBecomingNoisy={interruptPlayback}
      onAudioFocusChanged={event => {
        if (!event.hasAudioFocus) {
          interruptPlayback();
        }
      }}
      onError={event => onError(createPlaybackError(path, event))}
    />
  );
}
