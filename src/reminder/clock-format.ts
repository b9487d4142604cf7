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
  const formatPart = (type: string, time: TimeOfDay): string =>
    formatter
      .formatToParts(getMsSinceMidnight(time))
      .find(part => part.type === type)?.value ?? '';
  const [am, pm] = [9, 21].map(hour =>
    formatPart('dayPeriod', { hour, minute: 0 }),
  );

  return {
    dayPeriods: am === '' ? null : [am, pm],
    formatTime: time => formatter.format(getMsSinceMidnight(time)),
    formatHour: hour => formatPart('hour', { hour, minute: 0 }),
    formatMinute: minute => formatPart('minute', { hour: 0, minute }),
  };
}
