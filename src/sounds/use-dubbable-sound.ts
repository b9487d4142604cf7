import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getAudioCachePath } from '../catalog/audio-cache';
import {
  audioRequested,
  selectAudioStatus,
  selectSoundById,
  type CatalogRootState,
} from '../catalog/catalog-slice';
import { selectLanguage } from '../settings/settings-slice';
import { toDubbableSound } from '../user-sounds/user-sound';
import {
  selectUserSoundById,
  type UserSoundsRootState,
} from '../user-sounds/user-sounds-slice';
import type { AudioStatus, DubbableSound, SoundRef } from './dubbable-sound';

interface DubbableSoundState {
  /** Null when the sound no longer exists. */
  sound: DubbableSound | null;
  audioStatus: AudioStatus;
  retryDownload(): void;
}

/** Resolves `soundRef`, and downloads a library sound's audio. The sound stays as it was at mount. */
export function useDubbableSound(soundRef: SoundRef): DubbableSoundState {
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const [librarySound] = useState(
    useSelector((state: CatalogRootState) =>
      soundRef.type === 'library'
        ? selectSoundById(state, soundRef.id)
        : undefined,
    ),
  );
  const userSound = useSelector((state: UserSoundsRootState) =>
    soundRef.type === 'user'
      ? selectUserSoundById(state, soundRef.id)
      : undefined,
  );
  const [sound] = useState<DubbableSound | null>(() => {
    if (userSound) {
      return toDubbableSound(userSound);
    }
    return librarySound
      ? {
          ref: soundRef,
          title: librarySound.title[language],
          durationMs: librarySound.durationMs,
          transcript: librarySound.transcript,
          waveformPeaks: librarySound.waveformPeaks,
          isAi: librarySound.isAi,
          audioPath: getAudioCachePath(librarySound),
        }
      : null;
  });
  const localStatus = sound ? 'ready' : 'failed';
  const audioStatus = useSelector((state: CatalogRootState) =>
    librarySound ? selectAudioStatus(state, librarySound) : localStatus,
  );
  const requestAudio = useCallback(() => {
    if (librarySound) {
      dispatch(audioRequested(librarySound));
    }
  }, [dispatch, librarySound]);

  useEffect(requestAudio, [requestAudio]);

  return {
    sound,
    audioStatus: audioStatus ?? 'downloading',
    retryDownload: requestAudio,
  };
}
