import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useSoundPlayback,
  type SoundPlayback,
} from '../../../playback/use-sound-playback';
import type { PreviewStatus } from '../../../playback/use-sound-preview';
import { MediaError } from '../../../services/media-engine';
import { useServices } from '../../../services/services-context';
import { showToast } from '../../../toast/show-toast';
import type { WindowClip } from './use-window-clip';

/** The clip is cut once the window has not moved for this long. */
const DEBOUNCE_MS = 200;

interface WindowPreview extends Pick<SoundPlayback, 'player' | 'positionMs'> {
  status: PreviewStatus;
  toggle(): void;
  pause(): void;
}

/** Plays the window. Moving it during playback plays the new window from its start. */
export function useWindowPreview(
  { path, prepareClip }: WindowClip,
  durationMs: number,
): WindowPreview {
  const { t } = useTranslation();
  const { device } = useServices();
  const [shouldPlay, setShouldPlay] = useState(false);
  const requestPause = (): void => setShouldPlay(false);

  function reportFailure(): void {
    requestPause();
    showToast('error', t('sound.playbackFailed'));
  }

  const { player, positionMs, play, pause } = useSoundPlayback({
    path,
    durationMs,
    onEnd: requestPause,
    onInterruption: requestPause,
    onError: reportFailure,
  });

  const handleTrimError = useEffectEvent((error: unknown) => {
    const isCancelled =
      error instanceof MediaError && error.code === 'cancelled';
    if (shouldPlay && !isCancelled) {
      reportFailure();
    }
  });
  useEffect(() => {
    const timer = setTimeout(
      () => prepareClip().catch(error => handleTrimError(error)),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [prepareClip, shouldPlay]);
  useEffect(
    () => (shouldPlay && path !== null ? play() : pause()),
    [path, pause, play, shouldPlay],
  );
  // A clip that is finished in the background must not start there.
  useEffect(
    () => device.subscribeToForeground(() => setShouldPlay(false)),
    [device],
  );

  const activeStatus = path === null ? 'loading' : 'playing';
  return {
    player,
    positionMs,
    status: shouldPlay ? activeStatus : 'idle',
    toggle: () => setShouldPlay(!shouldPlay),
    pause: requestPause,
  };
}
