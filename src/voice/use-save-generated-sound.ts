import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../toast/show-toast';
import { useUserSoundActions } from '../user-sounds/use-user-sound-actions';
import type { UserSoundDraft } from '../user-sounds/user-sound';
import type { ScriptKind } from './script';
import { scriptCleared } from './scripts-slice';

type Destination = 'MySounds' | 'Camera';

interface GeneratedSoundSaver {
  /** The destination of the save that is running, or null. */
  pendingDestination: Destination | null;
  saveAndOpen(destination: Destination): Promise<void>;
}

export function useSaveGeneratedSound(
  draft: UserSoundDraft,
  kind: ScriptKind,
  exit: (action: NavigationAction) => void,
): GeneratedSoundSaver {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { saveSound } = useUserSoundActions();
  const [pendingDestination, setPendingDestination] =
    useState<Destination | null>(null);
  // A second tap can arrive before the disabled buttons are committed.
  const isSavingRef = useRef(false);

  async function saveAndOpen(destination: Destination): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setPendingDestination(destination);
    try {
      const { id } = await saveSound(draft);
      dispatch(scriptCleared(kind));
      if (destination === 'Camera') {
        exit(
          StackActions.replace('Camera', { soundRef: { type: 'user', id } }),
        );
      } else {
        showToast('success', t('voice.saved'));
        exit(StackActions.popTo('Tabs', { screen: 'MySounds' }));
      }
    } catch {
      isSavingRef.current = false;
      setPendingDestination(null);
      showToast('error', t('common.saveFailed'));
    }
  }

  return { pendingDestination, saveAndOpen };
}
