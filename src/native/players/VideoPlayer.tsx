import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../../services/players';
import { resolveUri } from '../paths';
import { createPlaybackError } from './playback-error';

export function VideoPlayer({
  path,
  isPlaying,
  resizeMode,
  onReady,
  onProgress,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <Video
      // iOS reports the first frame once per player, not once per source.
      key={path}
      source={{ uri: resolveUri(path) }}
      style={StyleSheet.absoluteFill}
      paused={!isPlaying}
      repeat
      resizeMode={resizeMode}
      shutterColor="transparent"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={50}
      onReadyForDisplay={() => onReady?.()}
      onProgress={onProgress && (event => onProgress(event.currentTime * 1000))}
      onError={event => onError?.(createPlaybackError(path, event))}
    />
  );
}
