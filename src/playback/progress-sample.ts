/** A progress event of the player. */
export interface ProgressSample {
  positionMs: number;
  /** When the event reached JavaScript, on the `performance.now()` clock. */
  arrivalMs: number;
}

/**
 * Returns when position 0 was heard if `sample` arrived without delay.
 * A delay only raises this value, so the lowest candidates are the most accurate.
 */
export function getCandidateOriginMs(
  sample: ProgressSample,
  rate: number,
): number {
  return sample.arrivalMs - sample.positionMs / rate;
}
