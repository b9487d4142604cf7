import { useTranslation } from 'react-i18next';
import { formatDuration } from '../i18n/format-duration';
import { VOICE_IDS, VOICE_MOOD_IDS } from '../voice/voice-options';
import type { UserSound } from './user-sound';

/** Returns the short facts that a row shows under the sound's name. */
export function useUserSoundDetails(sound: UserSound): string[] {
  const { t } = useTranslation();
  const duration = formatDuration(sound.durationMs);
  switch (sound.kind) {
    case 'ai_line': {
      const voiceId = VOICE_IDS.find(id => id === sound.voiceIds[0]);
      const moodId = VOICE_MOOD_IDS.find(id => id === sound.moodIds[0]);
      return voiceId && moodId
        ? [t(`voice.voices.${voiceId}`), t(`voice.moods.${moodId}`), duration]
        : [duration];
    }
    case 'ai_dialogue':
      return [
        t('mySounds.turnCount', { count: sound.transcript.length }),
        duration,
      ];
    case 'imported':
      return [t('mySounds.imported'), duration];
  }
}
