import { formatDuration } from '../i18n/format-duration';
import { getFormatLocale } from '../i18n/format-locale';

export const WINDOW_DURATION_MS = 30_000;
export const COARSE_STEP_MS = 1000;
export const FINE_STEP_MS = 100;

/** The part of a file that becomes a sound. */
export interface ImportWindow {
  startMs: number;
  durationMs: number;
}

/** Returns 0 for a file that fits into one window. */
export function getMaxStartMs(fileDurationMs: number): number {
  const excessMs = Math.max(0, fileDurationMs - WINDOW_DURATION_MS);
  return Math.floor(excessMs / FINE_STEP_MS) * FINE_STEP_MS;
}

/** Returns the window inside the file whose start is nearest to `startMs`. */
export function createWindow(
  fileDurationMs: number,
  startMs: number,
): ImportWindow {
  const roundedStartMs = Math.round(startMs / FINE_STEP_MS) * FINE_STEP_MS;
  return {
    startMs: Math.min(
      Math.max(roundedStartMs, 0),
      getMaxStartMs(fileDurationMs),
    ),
    durationMs: Math.min(Math.round(fileDurationMs), WINDOW_DURATION_MS),
  };
}

/** Formats `timeMs` as `m:ss`, followed by its tenths of a second unless they are 0. */
export function formatPreciseTime(timeMs: number, language: string): string {
  const tenthCount = Math.round(timeMs / FINE_STEP_MS);
  const fraction = (tenthCount % 10) / 10;
  const fractionText = new Intl.NumberFormat(getFormatLocale(language)).format(
    fraction,
  );
  return (
    formatDuration(Math.floor(tenthCount / 10) * 1000) + fractionText.slice(1)
  );
}
