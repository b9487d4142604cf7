import { PROGRESS_TIMEOUT_MS, type ClockAnchor } from './playback-clock';

/** The time constant with which the displayed position converges on the estimate. */
const SLEW_TIME_MS = 25;

/**
 * Returns the position to display at `nowMs`, `elapsedMs` after `previousMs` was
 * displayed. It never decreases, and it freezes when `anchor` is not renewed.
 */
export function advancePosition(
  previousMs: number,
  anchor: ClockAnchor,
  nowMs: number,
  elapsedMs: number,
): number {
  'worklet';
  const anchorAgeMs = nowMs - anchor.timeMs;
  const estimateMs =
    anchor.positionMs +
    Math.min(anchorAgeMs, PROGRESS_TIMEOUT_MS) * anchor.rate;
  if (previousMs >= estimateMs) {
    return previousMs;
  }
  const lagMs = Math.max(0, estimateMs - previousMs - elapsedMs * anchor.rate);
  return estimateMs - lagMs * Math.exp(-elapsedMs / SLEW_TIME_MS);
}
