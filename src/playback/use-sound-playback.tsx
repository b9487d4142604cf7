import { useFocusEffect } from '@react-navigation/native';
import React, {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { AudioPlayerHandle } from '../services/players';
import { useServices } from '../services/services-context';
import {
  PlaybackController,
  type PlaybackListeners,
} from './playback-controller';
import { useDisplayedPosition } from './use-displayed-position';

export interface SoundPlaybackOptions extends PlaybackListeners {
  /** The audio file, or null while there is none. A change rewinds and reloads. */
  path: string | null;
  /** The playback rate, `1 / speed` during a take. A change rewinds and reloads. */
  rate?: number;
  durationMs: number;
}

/** `ready` is loaded and stopped at position 0. */
export type PlaybackStatus =
  | 'loading'
  | 'ready'
  | 'playing'
  | 'paused'
  | 'failed';

/** The functions keep their identity until `path` or `rate` changes. */
export interface SoundPlayback {
  /** The invisible player, which the caller must render. */
  player: React.ReactNode;
  status: PlaybackStatus;
  /** The audible position in the sound, updated on the UI thread on every frame. */
  positionMs: SharedValue<number>;
  /** Plays from the current position, as soon as the file is loaded. */
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  /** Pauses and rewinds; after a failure, also reloads the file. */
  stop(): void;
  /**
   * Returns when position 0 was heard, on the `performance.now()` clock, or null if
   * nothing was heard. It describes the last `play` call, also after playback ends.
   */
  getAudioOriginMs(): number | null;
  /** Returns when the playing sound stalled, on the same clock, or null if it has not. */
  getStallStartMs(): number | null;
}

/** Plays a sound on a screen, until the screen loses focus or another sound starts. */
export function useSoundPlayback({
  path,
  rate = 1,
  durationMs,
  ...listeners
}: SoundPlaybackOptions): SoundPlayback {
  const { AudioPlayer, device } = useServices();
  const playerRef = useRef<AudioPlayerHandle>(null);
  const display = useDisplayedPosition(durationMs);
  const { controller, playerKey } = useMemo(
    () => ({
      controller: new PlaybackController(rate, display),
      playerKey: `${rate}:${path}`,
    }),
    [display, path, rate],
  );
  const { mode, isLoaded, seekRequest } = useSyncExternalStore(
    controller.subscribe,
    controller.getState,
  );

  useLayoutEffect(() => {
    controller.listeners = listeners;
  });
  useLayoutEffect(() => controller.stop, [controller]);
  useEffect(() => display.setActive(mode === 'playing'), [display, mode]);
  // Seeking after the commit keeps a player that is being paused from sounding again.
  useEffect(() => {
    if (isLoaded && seekRequest) {
      playerRef.current?.seek(seekRequest.positionMs);
    }
  }, [isLoaded, seekRequest]);
  useEffect(
    () =>
      device.subscribeToForeground(isForeground => {
        if (!isForeground) {
          controller.interrupt();
        }
      }),
    [controller, device],
  );
  useFocusEffect(useCallback(() => controller.handleBlur, [controller]));

  const loadedStatus = mode === 'stopped' ? 'ready' : mode;
  return {
    player: path !== null && mode !== 'failed' && (
      <AudioPlayer
        key={playerKey}
        ref={playerRef}
        path={path}
        rate={rate}
        isPlaying={isLoaded && mode === 'playing'}
        onLoad={controller.handleLoad}
        onProgress={controller.handleProgress}
        onBufferingChange={controller.handleBufferingChange}
        onEnd={controller.handleEnd}
        onInterruption={controller.interrupt}
        onError={controller.handleError}
      />
    ),
    status: isLoaded || mode === 'failed' ? loadedStatus : 'loading',
    positionMs: display.positionMs,
    play: controller.play,
    pause: controller.pause,
    seek: controller.seek,
    stop: controller.stop,
    getAudioOriginMs: controller.getAudioOriginMs,
    getStallStartMs: controller.getStallStartMs,
  };
}
