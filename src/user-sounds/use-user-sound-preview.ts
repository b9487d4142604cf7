import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSoundPlayback } from '../playback/use-sound-playback';
import type { PreviewStatus } from '../playback/use-sound-preview';
import { showToast } from '../toast/show-toast';
import type { UserSound } from './user-sound';
import {
  selectUserSoundById,
  type UserSoundsRootState,
} from './user-sounds-slice';

interface UserSoundPreview {
  /** The invisible player, which the caller must render. */
  player: React.ReactNode;
  getStatus(sound: UserSound): PreviewStatus;
  toggle(sound: UserSound): void;
}

/** Previews the user's sounds with one player. Deleting a sound stops it. */
export function useUserSoundPreview(): UserSoundPreview {
  const { t } = useTranslation();
  const [currentId, setCurrentId] = useState('');
  const currentSound = useSelector((state: UserSoundsRootState) =>
    selectUserSoundById(state, currentId),
  );
  const path = currentSound?.localPath ?? null;
  const { player, status, play, pause } = useSoundPlayback({
    path,
    durationMs: currentSound?.durationMs ?? 0,
    onError() {
      setCurrentId('');
      showToast('error', t('sound.playbackFailed'));
    },
  });

  useEffect(() => {
    if (path !== null) {
      play();
    }
  }, [path, play]);

  const currentStatus =
    status === 'ready' || status === 'failed' ? 'idle' : status;
  return {
    player,
    getStatus: sound => (sound.id === currentId ? currentStatus : 'idle'),
    toggle(sound) {
      if (sound.id !== currentId) {
        setCurrentId(sound.id);
      } else if (status === 'loading') {
        setCurrentId('');
      } else if (status === 'playing') {
        pause();
      } else {
        play();
      }
    },
  };
}
