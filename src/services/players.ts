import type { Ref } from 'react';

export interface AudioPlayerHandle {
  seek(positionMs: number): void;
}

/** An invisible player. Remount it to change `path` or `rate`. */
export interface AudioPlayerProps {
  ref?: Ref<AudioPlayerHandle>;
  path: string;
  /** Playback rate from 1/3 to 2; the pitch is kept. */
  rate: number;
  isPlaying: boolean;
  onLoad(): void;
  /** Reports the audible position about every 50 ms during playback. */
  onProgress(positionMs: number): void;
  onBufferingChange(isBuffering: boolean): void;
  onEnd(): void;
  /** The system paused playback, as for a call or unplugged headphones. */
  onInterruption(): void;
  onError(error: Error): void;
}

/** A looping player without controls that fills its parent. */
export interface VideoPlayerProps {
  path: string;
  isPlaying: boolean;
  resizeMode: 'contain' | 'cover';
  /** The first frame of `path` is on screen. */
  onReady?(): void;
  onProgress?(positionMs: number): void;
  onError?(error: Error): void;
}
