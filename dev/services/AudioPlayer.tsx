import { useEffect, useImperativeHandle, useRef, type JSX } from 'react';
import type { AudioPlayerProps } from '../../src/services/players';
import { getBlobUrl } from './blob-store';
import { createPlaybackError, usePlayback } from './use-playback';

export function AudioPlayer({
  ref,
  path,
  rate,
  isPlaying,
  onLoad,
  onProgress,
  onBufferingChange,
  onEnd,
  onError,
}: AudioPlayerProps): JSX.Element {
  const audioRef = useRef<HTMLAudioElement>(null);
  const url = getBlobUrl(path);

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      audioRef.current!.currentTime = positionMs / 1000;
    },
  }));
  useEffect(() => {
    // Loading a source resets playbackRate to defaultPlaybackRate.
    audioRef.current!.defaultPlaybackRate = rate;
    audioRef.current!.playbackRate = rate;
  }, [rate]);
  usePlayback(audioRef, { url, isPlaying, onProgress, onError });

  return (
    <audio
      ref={audioRef}
      src={url}
      preload="auto"
      onLoadedData={() => onLoad()}
      onWaiting={() => onBufferingChange(true)}
      onPlaying={() => onBufferingChange(false)}
      onEnded={() => onEnd()}
      onError={event => onError(createPlaybackError(event.currentTarget))}
    />
  );
}
