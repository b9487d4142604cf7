import { useEffect, useEffectEvent, type RefObject } from 'react';

const PROGRESS_INTERVAL_MS = 50;

interface PlaybackOptions {
  url: string;
  isPlaying: boolean;
  onProgress?(positionMs: number): void;
  onError?(error: Error): void;
}

/** Plays or pauses a media element, and reports its position while it plays. */
export function usePlayback(
  elementRef: RefObject<HTMLMediaElement | null>,
  { url, isPlaying, onProgress, onError }: PlaybackOptions,
): void {
  const reportProgress = useEffectEvent((element: HTMLMediaElement) => {
    if (!element.paused && !element.seeking && element.currentTime > 0) {
      onProgress?.(element.currentTime * 1000);
    }
  });
  const reportPlayError = useEffectEvent((error: Error) => {
    // The element's error event reports a bad source; an AbortError follows a pause.
    if (error.name === 'NotAllowedError') {
      onError?.(error);
    }
  });

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const element = elementRef.current!;
    element.play().catch(error => reportPlayError(error));
    const timer = setInterval(
      () => reportProgress(element),
      PROGRESS_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      element.pause();
    };
  }, [elementRef, isPlaying, url]);
}

export function createPlaybackError(element: HTMLMediaElement): Error {
  return new Error(`Playback failed: ${element.error?.message}`);
}
