import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../../../dubs/error-code';
import { useServices } from '../../../services/services-context';
import { showToast } from '../../../toast/show-toast';
import { useUserSoundActions } from '../../../user-sounds/use-user-sound-actions';
import type { UserSound } from '../../../user-sounds/user-sound';
import type { WindowClip } from './use-window-clip';

type ImportDetails = Pick<UserSound, 'name' | 'durationMs' | 'waveformPeaks'>;

interface SaveImport {
  isSaving: boolean;
  saveImport(details: ImportDetails): Promise<void>;
}

export function useSaveImport(
  clip: WindowClip,
  onSaved: () => void,
): SaveImport {
  const { t } = useTranslation();
  const { device } = useServices();
  const { saveSound } = useUserSoundActions();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before the disabled button is committed.
  const isSavingRef = useRef(false);

  async function saveImport(details: ImportDetails): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      await saveSound({
        ...details,
        id: createUuid(),
        kind: 'imported',
        temporaryPath: await clip.prepareClip(),
        transcript: [],
        voiceIds: [],
        moodIds: [],
        sourceText: null,
      });
      showToast('success', t('importSound.saved'));
      onSaved();
    } catch (error) {
      const code = await getErrorCode(error, device);
      if (code !== 'cancelled') {
        showToast(
          'error',
          t(
            code === 'disk_full'
              ? 'common.saveFailed'
              : 'importSound.saveFailed',
          ),
        );
      }
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return { isSaving, saveImport };
}
