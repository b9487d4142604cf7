import { useRef, type JSX } from 'react';
import type { VideoPlayerProps } from '../../src/services/players';
import { getBlobUrl } from './blob-store';
import { createPlaybackError, usePlayback } from './use-playback';

export function VideoPlayer({
  path,
  isPlaying,
  resizeMode,
  onReady,
  onProgress,
  onError,
}: VideoPlayerProps): JSX.Element {
  const videoRef = useRef<HTMLVideoElement>(null);
  const url = getBlobUrl(path);
  usePlayback(videoRef, { url, isPlaying, onProgress, onError });

  return (
    <video
      ref={videoRef}
      src={url}
      loop
      playsInline
      preload="auto"
      className="fill-parent"
      style={{ objectFit: resizeMode }}
      onLoadedData={() => onReady?.()}
      onError={event => onError?.(createPlaybackError(event.currentTarget))}
    />
  );
}
