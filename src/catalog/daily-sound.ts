import type { Manifest, Sound } from '../api/types';

export const DAY_MS = 24 * 60 * 60 * 1000;
const FALLBACK_EPOCH_MS = Date.UTC(2026, 0, 1);

/** Returns the UTC date of `timeMs` as `YYYY-MM-DD`. */
export function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the sound scheduled for `utcDate`, or else that date's turn in id order. */
export function getDailySound(
  { sounds, schedule }: Pick<Manifest, 'sounds' | 'schedule'>,
  utcDate: string,
): Sound | null {
  const scheduledId = schedule.find(({ date }) => date === utcDate)?.soundId;
  const scheduledSound = sounds.find(({ id }) => id === scheduledId);
  if (scheduledSound || sounds.length === 0) {
    return scheduledSound ?? null;
  }
  const dayCount = (Date.parse(utcDate) - FALLBACK_EPOCH_MS) / DAY_MS;
  const index = ((dayCount % sounds.length) + sounds.length) % sounds.length;
  return [...sounds].sort((first, second) => (first.id < second.id ? -1 : 1))[
    index
  ];
}
