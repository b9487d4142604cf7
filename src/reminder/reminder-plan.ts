import type { Manifest } from '../api/types';
import { DAY_MS, getDailySound, getUtcDate } from '../catalog/daily-sound';
import { i18n } from '../i18n/i18n';
import type { Language } from '../i18n/languages';
import type { Reminder } from '../services/notifications';
import { getMsSinceMidnight, parseTimeOfDay } from './time-of-day';
import { createZoneConverter } from './time-zone';

/** Each reminder names another sound, so they are dated rather than repeating. */
const REMINDER_COUNT = 14;

interface ReminderSchedule {
  nowMs: number;
  /** The local time, as `HH:mm`. */
  reminderTime: string;
  timeZone: string;
}

export function listReminderTimes({
  nowMs,
  reminderTime,
  timeZone,
}: ReminderSchedule): number[] {
  const { toWallTimeMs, toTimeMs } = createZoneConverter(timeZone);
  const midnightMs = Math.floor(toWallTimeMs(nowMs) / DAY_MS) * DAY_MS;
  const todayMs = midnightMs + getMsSinceMidnight(parseTimeOfDay(reminderTime));
  const firstMs = toTimeMs(todayMs) > nowMs ? todayMs : todayMs + DAY_MS;
  return Array.from({ length: REMINDER_COUNT }, (_, dayIndex) =>
    toTimeMs(firstMs + dayIndex * DAY_MS),
  );
}

/** Names the sound that is featured at `timeMs`, which depends on the UTC date. */
export function createReminder(
  timeMs: number,
  manifest: Manifest | null,
  language: Language,
): Reminder {
  const t = i18n.getFixedT(language);
  const sound = manifest && getDailySound(manifest, getUtcDate(timeMs));
  return {
    timeMs,
    title: sound
      ? t('reminder.title', { title: sound.title[language] })
      : t('reminder.titleWithoutSound'),
    body: t('reminder.body'),
    soundId: sound?.id ?? null,
  };
}
