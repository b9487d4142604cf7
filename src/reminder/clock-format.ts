import { getFormatLocale } from '../i18n/format-locale';
import type { Language } from '../i18n/languages';
import { getMsSinceMidnight, type TimeOfDay } from './time-of-day';

export interface ClockFormat {
  /** The names of the day's two halves, or null on a 24-hour clock. */
  dayPeriods: [am: string, pm: string] | null;
  formatTime(time: TimeOfDay): string;
  formatHour(hour: number): string;
  formatMinute(minute: number): string;
}

type TimeParts = Record<'hour' | 'minute' | 'dayPeriod', string>;

const HOUR_AND_MINUTE = /(\p{Nd}+)\P{Nd}+(\p{Nd}+)/u;

/** On iOS, Hermes's `formatToParts` splits at each punctuation mark, and returns `p` for `p.m.`. */
function splitTimeText(text: string): TimeParts {
  const [prefix, hour, minute, suffix] = text.split(HOUR_AND_MINUTE);
  return { hour, minute, dayPeriod: (prefix + suffix).trim() };
}

/** The device's region applies when its language is the app's: en-GB has 24 hours, en-US 12. */
export function createClockFormat(
  language: Language,
  deviceLocale: string,
): ClockFormat {
  const locale = deviceLocale.startsWith(`${language}-`)
    ? deviceLocale
    : language;
  const formatter = new Intl.DateTimeFormat(getFormatLocale(locale), {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const formatTime = (time: TimeOfDay): string =>
    formatter.format(getMsSinceMidnight(time));
  const formatParts = (hour: number, minute = 0): TimeParts =>
    splitTimeText(formatTime({ hour, minute }));
  const morning = formatParts(9);
  const evening = formatParts(21);

  return {
    dayPeriods:
      morning.hour === evening.hour
        ? [morning.dayPeriod, evening.dayPeriod]
        : null,
    formatTime,
    formatHour: hour => formatParts(hour).hour,
    formatMinute: minute => formatParts(0, minute).minute,
  };
}
