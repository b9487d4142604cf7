import { getCandidateOriginMs, type ProgressSample } from './progress-sample';

/** ExoPlayer's positions are biased until the audio output reports timestamps. */
const WARM_UP_MS = 750;
const LAG_THRESHOLD_MS = 80;
const MIN_LATE_SAMPLE_COUNT = 8;
const MIN_LATE_DURATION_MS = 300;

/**
 * Detects that a sound has fallen behind the wall clock, from a series of samples that
 * all lag the earlier ones. Events that a busy JavaScript thread delivers late do not
 * count: they arrive in one burst, and the origin returns after them.
 */
export class StallDetector {
  /** The arrival time of the first sample after the first stall. */
  stallTimeMs: number | null = null;
  private readonly rate: number;
  private firstArrivalMs: number | null = null;
  private earliestOriginMs = Infinity;
  private lateArrivalsMs: number[] = [];

  constructor(rate: number) {
    this.rate = rate;
  }

  addSample(sample: ProgressSample): void {
    const { arrivalMs } = sample;
    this.firstArrivalMs ??= arrivalMs;
    if (
      this.stallTimeMs !== null ||
      arrivalMs - this.firstArrivalMs < WARM_UP_MS
    ) {
      return;
    }
    const originMs = getCandidateOriginMs(sample, this.rate);
    this.earliestOriginMs = Math.min(this.earliestOriginMs, originMs);
    const isLate = originMs - this.earliestOriginMs > LAG_THRESHOLD_MS;
    this.lateArrivalsMs = isLate ? [...this.lateArrivalsMs, arrivalMs] : [];
    if (
      this.lateArrivalsMs.length >= MIN_LATE_SAMPLE_COUNT &&
      arrivalMs - this.lateArrivalsMs[0] >= MIN_LATE_DURATION_MS
    ) {
      this.stallTimeMs = this.lateArrivalsMs[0];
    }
  }
}
