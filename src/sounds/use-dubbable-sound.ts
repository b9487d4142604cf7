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
import type { AudioStatus, DubbableSound, SoundRef } from './dubbable-sound';

interface DubbableSoundState {
  /** Null when the sound no longer exists. */
  sound: DubbableSound | null;
  audioStatus: AudioStatus;
  retryDownload(): void;
}

/** Downloads a sound's audio. The sound stays as it was at mount, whatever the catalog does. */
export function useDubbableSound(soundRef: SoundRef): DubbableSoundState {
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const [librarySound] = useState(
    useSelector((state: CatalogRootState) =>
      selectSoundById(state, soundRef.id),
    ),
  );
  const [sound] = useState<DubbableSound | null>(() =>
    librarySound
      ? {
          ref: soundRef,
          title: librarySound.title[language],
          durationMs: librarySound.durationMs,
          transcript: librarySound.transcript,
          waveformPeaks: librarySound.waveformPeaks,
          isAi: librarySound.isAi,
          audioPath: getAudioCachePath(librarySound),
        }
      : null,
  );
  const audioStatus = useSelector((state: CatalogRootState) =>
    librarySound ? selectAudioStatus(state, librarySound) : 'failed',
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
