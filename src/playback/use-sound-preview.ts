import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import type { Sound } from '../api/types';
import { getAudioCachePath } from '../catalog/audio-cache';
import {
  audioRequested,
  selectAudioStatus,
  selectIsDiskFull,
  type CatalogRootState,
} from '../catalog/catalog-slice';
import { useServices } from '../services/services-context';
import { showDownloadProblem } from '../sounds/show-download-problem';
import { showToast } from '../toast/show-toast';
import { useSoundPlayback, type SoundPlayback } from './use-sound-playback';

export type PreviewStatus = 'idle' | 'loading' | 'playing' | 'paused';

export interface SoundPreview
  extends Pick<SoundPlayback, 'player' | 'positionMs'> {
  /** `positionMs` belongs to the one sound whose status is not `idle`. */
  getStatus(sound: Sound): PreviewStatus;
  /** Plays `sound`, after downloading it if needed; or pauses it if it is playing. Its identity is stable. */
  toggle(sound: Sound): void;
  playFrom(sound: Sound, positionMs: number): void;
}

/** A request to play that waits for its sound's audio file. */
interface PlayRequest {
  startPositionMs?: number;
}

/**
 * Previews library sounds with one player. Call it once for a whole screen or list.
 * A sound stops when `isListed` rejects it, since its pause button is gone.
 */
export function useSoundPreview(
  isListed?: (sound: Sound) => boolean,
): SoundPreview {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useDispatch();
  const [currentSound, setCurrentSound] = useState<Sound | null>(null);
  const [request, setRequest] = useState<PlayRequest | null>(null);
  if (currentSound && isListed?.(currentSound) === false) {
    setCurrentSound(null);
    setRequest(null);
  }
  const audioStatus = useSelector(
    (state: CatalogRootState) =>
      currentSound && selectAudioStatus(state, currentSound),
  );
  const isDiskFull = useSelector(selectIsDiskFull);
  const currentPath = currentSound && getAudioCachePath(currentSound);
  const playback = useSoundPlayback({
    path: audioStatus === 'ready' ? currentPath : null,
    durationMs: currentSound?.durationMs ?? 0,
    onError: () => showToast('error', t('sound.playbackFailed')),
  });

  const settleRequest = useEffectEvent(({ startPositionMs }: PlayRequest) => {
    setRequest(null);
    if (audioStatus === 'offline' || audioStatus === 'failed') {
      showDownloadProblem(audioStatus, isDiskFull);
    } else {
      if (startPositionMs !== undefined) {
        playback.seek(startPositionMs);
      }
      playback.play();
    }
  });
  useEffect(() => {
    if (request && audioStatus && audioStatus !== 'downloading') {
      settleRequest(request);
    }
  }, [audioStatus, request]);

  // A download that ends after the user has left must not start the sound.
  useFocusEffect(useCallback(() => () => setRequest(null), []));
  useEffect(
    () => device.subscribeToForeground(() => setRequest(null)),
    [device],
  );

  function getStatus(sound: Sound): PreviewStatus {
    if (getAudioCachePath(sound) !== currentPath) {
      return 'idle';
    }
    if (audioStatus !== 'ready') {
      return request ? 'loading' : 'idle';
    }
    const { status } = playback;
    return status === 'ready' || status === 'failed' ? 'idle' : status;
  }

  function requestPlayback(sound: Sound, startPositionMs?: number): void {
    dispatch(audioRequested(sound));
    setCurrentSound(sound);
    setRequest({ startPositionMs });
  }

  function togglePlayback(sound: Sound): void {
    const status = getStatus(sound);
    if (status === 'playing' || status === 'loading') {
      setRequest(null);
      playback.pause();
    } else {
      requestPlayback(sound);
    }
  }

  // A stable function lets memoized rows skip a render when another row plays.
  const toggleRef = useRef(togglePlayback);
  useLayoutEffect(() => {
    toggleRef.current = togglePlayback;
  });
  const toggle = useCallback((sound: Sound) => toggleRef.current(sound), []);

  return {
    player: playback.player,
    positionMs: playback.positionMs,
    getStatus,
    playFrom: requestPlayback,
    toggle,
  };
}
