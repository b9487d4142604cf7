import type { SoundRow } from '../src/catalog/catalog-tables.js';
import type { DailyFeature } from '../src/catalog/sound-schema.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SCHEDULED_DAY_COUNT = 90;

/**
 * Rotates the Pro sounds from yesterday onwards, so that the sound of the day
 * always unlocks something. A date keeps its sound across restarts.
 */
export function createDevelopmentSchedule(
  sounds: Pick<SoundRow, 'id' | 'isFree' | 'language'>[],
  timeMs: number,
): DailyFeature[] {
  const proSounds = sounds.filter(sound => !sound.isFree && !sound.language);
  const firstDayIndex = Math.floor(timeMs / DAY_MS) - 1;
  return Array.from(
    { length: SCHEDULED_DAY_COUNT },
    (_, offset) => firstDayIndex + offset,
  ).flatMap(dayIndex => {
    const sound = proSounds[dayIndex % proSounds.length];
    const date = new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
    return sound ? [{ date, soundId: sound.id }] : [];
  });
}
