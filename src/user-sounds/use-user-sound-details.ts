import { useTranslation } from 'react-i18next';
import { formatDuration } from '../i18n/format-duration';
import type { UserSound } from './user-sound';

/** Returns the short facts that a row shows under the sound's name. */
export function useUserSoundDetails(sound: UserSound): string[] {
  const { t } = useTranslation();
  const duration = formatDuration(sound.durationMs);
  switch (sound.kind) {
    case 'ai_line':
      return [t('mySounds.create.ai_line'), duration];
    case 'ai_dialogue':
      return [
        t('mySounds.turnCount', { count: sound.transcript.length }),
        duration,
      ];
    case 'imported':
      return [t('mySounds.imported'), duration];
  }
}
