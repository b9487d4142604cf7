import { createSelector } from '@reduxjs/toolkit';
import {
  selectDailySound,
  selectSounds,
  selectSoundsById,
} from '../../catalog/catalog-slice';
import { selectRecentSoundIds } from '../../catalog/sound-lists-slice';
import { selectLanguage } from '../../settings/settings-slice';

export const selectRecentSounds = createSelector(
  [selectRecentSoundIds, selectSoundsById],
  (soundIds, soundsById) => soundIds.flatMap(id => soundsById.get(id) ?? []),
);

/** Free sounds for a first dub, one per category so that the covers differ. */
export const selectStarterSounds = createSelector(
  [selectSounds, selectDailySound],
  (sounds, dailySound) => {
    const freeSounds = sounds.filter(
      sound => sound.isFree && sound !== dailySound,
    );
    const soundsByCategory = new Map(
      freeSounds.map(sound => [sound.category, sound]),
    );
    return [...soundsByCategory.values()];
  },
);

/** The line in the app's language, unless the day's card already shows it. */
export const selectLanguageSound = createSelector(
  [selectSounds, selectLanguage, selectDailySound],
  (sounds, language, dailySound) =>
    sounds.find(sound => sound.language === language && sound !== dailySound),
);
