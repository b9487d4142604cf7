import { selectIsPro } from '../billing/billing-slice';
import { selectDailySound, selectSoundById } from '../catalog/catalog-slice';
import { selectLanguage } from '../settings/settings-slice';
import type { SoundRef } from './dubbable-sound';

/** Why the user can dub a sound, or `locked`. */
export type SoundAccess = 'daily' | 'free' | 'language' | 'pro' | 'locked';

export type AccessRootState = Parameters<typeof selectIsPro>[0] &
  Parameters<typeof selectSoundById>[0] &
  Parameters<typeof selectLanguage>[0];

/**
 * The access rule. Pro covers every sound, the user's own included. Without it, a library
 * sound must be today's, free, or the line in the app's language.
 */
export function selectSoundAccess(
  state: AccessRootState,
  { type, id }: SoundRef,
): SoundAccess {
  if (selectIsPro(state)) {
    return 'pro';
  }
  const sound = type === 'library' ? selectSoundById(state, id) : undefined;
  if (!sound) {
    return 'locked';
  }
  if (sound.id === selectDailySound(state)?.id) {
    return 'daily';
  }
  if (sound.isFree) {
    return 'free';
  }
  return sound.language === selectLanguage(state) ? 'language' : 'locked';
}
