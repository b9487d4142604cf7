import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useProGate } from '../billing/use-pro-gate';
import type { SoundRef } from './dubbable-sound';
import {
  selectSoundAccess,
  type AccessRootState,
  type SoundAccess,
} from './sound-access';

export function useSoundAccess(soundRef: SoundRef): SoundAccess {
  return useSelector((state: AccessRootState) =>
    selectSoundAccess(state, soundRef),
  );
}

/** Returns a function that runs `action` if the sound is unlocked, and otherwise after a purchase on Paywall. */
export function useSoundGate(): (
  soundRef: SoundRef,
  action: () => void,
) => void {
  const store = useStore<AccessRootState>();
  const runWithPro = useProGate();
  return useCallback(
    (soundRef, action) => {
      if (selectSoundAccess(store.getState(), soundRef) === 'locked') {
        runWithPro(action);
      } else {
        action();
      }
    },
    [runWithPro, store],
  );
}

/** Returns a function that opens Camera with a sound, through Paywall if it is locked. */
export function useOpenCamera(): (soundRef: SoundRef) => void {
  const navigation = useNavigation();
  const runWithAccess = useSoundGate();
  return useCallback(
    soundRef =>
      runWithAccess(soundRef, () =>
        navigation.navigate('Camera', { soundRef }),
      ),
    [navigation, runWithAccess],
  );
}
