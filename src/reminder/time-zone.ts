import { DAY_MS } from '../catalog/daily-sound';

/** A wall time is a local date and time, encoded as if it were UTC. */
export interface ZoneConverter {
  toWallTimeMs(timeMs: number): number;
  /** A repeated wall time gives its first instant; a skipped one moves forward by the gap. */
  toTimeMs(wallTimeMs: number): number;
}

/**
 * Converts through Intl and a named zone, because `Date` can keep the offset
 * that was current when the JavaScript engine started.
 */
export function createZoneConverter(timeZone: string): ZoneConverter {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });

  function toWallTimeMs(timeMs: number): number {
    const [month, day, year, hour, minute] = formatter
      .format(timeMs)
      .split(/\D+/)
      .map(Number);
    // With `hour12: false`, some engines format midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute);
  }

  function toTimeMs(wallTimeMs: number): number {
    const candidates = [wallTimeMs - DAY_MS, wallTimeMs + DAY_MS].map(
      nearbyMs => wallTimeMs - (toWallTimeMs(nearbyMs) - nearbyMs),
    );
    return (
      candidates.find(timeMs => toWallTimeMs(timeMs) === wallTimeMs) ??
      candidates[0]
    );
  }

  return { toWallTimeMs, toTimeMs };
}
