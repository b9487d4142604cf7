import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../services/services-context';
import type { UserSound, UserSoundDraft } from './user-sound';
import {
  createUserSound,
  deleteUserSound,
  renameUserSound,
} from './user-sound-storage';
import { userSoundDeleted, userSoundStored } from './user-sounds-slice';

/** Each promise resolves once the change is on disk and in the store; a rejection changes nothing. */
interface UserSoundActions {
  saveSound(draft: UserSoundDraft): Promise<UserSound>;
  renameSound(sound: UserSound, name: string): Promise<void>;
  deleteSound(sound: UserSound): Promise<void>;
}

export function useUserSoundActions(): UserSoundActions {
  const services = useServices();
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      async saveSound(draft) {
        const sound = await createUserSound(services, draft);
        dispatch(userSoundStored(sound));
        return sound;
      },
      async renameSound(sound, name) {
        dispatch(userSoundStored(await renameUserSound(services, sound, name)));
      },
      async deleteSound(sound) {
        await deleteUserSound(services, sound);
        dispatch(userSoundDeleted(sound.id));
      },
    }),
    [dispatch, services],
  );
}
