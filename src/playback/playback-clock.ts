import { getCandidateOriginMs, type ProgressSample } from './progress-sample';
import { StallDetector } from './stall-detector';

/** The longest interval between two advancing events of uninterrupted playback. */
export const PROGRESS_TIMEOUT_MS = 150;

const ORIGIN_WINDOW_MS = 1000;
/** The assumed range of an event's delivery delay. */
const DELAY_RANGE_MS = 40;
/** Events from before a seek can still arrive for this long after it. */
const STALE_EVENT_WINDOW_MS = 500;
const COMPOSE_ORIGIN_PERCENTILE = 0.1;

/** The sound was at `positionMs` at `timeMs`, and advances at `rate`. */
export interface ClockAnchor {
  positionMs: number;
  timeMs: number;
  rate: number;
}

/** Estimates the audio position of one playback, from a play or seek call onward. */
export class PlaybackClock {
  private readonly rate: number;
  private readonly start: ProgressSample;
  private readonly samples: ProgressSample[] = [];
  private readonly stallDetector: StallDetector;
  private recentSamples: ProgressSample[] = [];

  constructor(rate: number, startPositionMs: number, startTimeMs: number) {
    this.rate = rate;
    this.start = { positionMs: startPositionMs, arrivalMs: startTimeMs };
    this.stallDetector = new StallDetector(rate);
  }

  /** Returns the updated estimate, or null when `sample` does not advance playback. */
  addSample(sample: ProgressSample): ClockAnchor | null {
    const previousSample = this.samples.at(-1) ?? this.start;
    if (
      sample.positionMs <= previousSample.positionMs ||
      this.isFromBeforeSeek(sample)
    ) {
      return null;
    }
    const { arrivalMs } = sample;
    const intervalMs = arrivalMs - previousSample.arrivalMs;
    // The origin from before a gap in the events would outlive a stall.
    const windowMs = intervalMs > PROGRESS_TIMEOUT_MS ? 0 : ORIGIN_WINDOW_MS;
    this.samples.push(sample);
    this.stallDetector.addSample(sample);
    this.recentSamples = [...this.recentSamples, sample].filter(
      recentSample => arrivalMs - recentSample.arrivalMs <= windowMs,
    );
    // Twice the expected lowest delay, at most half the range: it matters while there are
    // few samples, and errs early, because the display can wait but a late cue is missed.
    const lowestDelayMs =
      DELAY_RANGE_MS * Math.min(1 / 2, 2 / (this.recentSamples.length + 1));
    const originMs =
      Math.min(...this.getOriginsMs(this.recentSamples)) - lowestDelayMs;
    return {
      positionMs: (arrivalMs - originMs) * this.rate,
      timeMs: arrivalMs,
      rate: this.rate,
    };
  }

  hasStalled(): boolean {
    return this.stallDetector.stallTimeMs !== null;
  }

  /** Returns when playback last advanced before a stall, or null if none has begun by `nowMs`. */
  getStallStartMs(nowMs: number): number | null {
    const lastArrivalMs = this.getSamplesBeforeStall().at(-1)?.arrivalMs;
    return lastArrivalMs !== undefined &&
      nowMs - lastArrivalMs > PROGRESS_TIMEOUT_MS
      ? lastArrivalMs
      : null;
  }

  /**
   * Returns when position 0 was heard, or null without samples. It uses the second half
   * of the samples before any stall, because the early ones can be biased.
   */
  getAudioOriginMs(): number | null {
    const samples = this.getSamplesBeforeStall();
    const originsMs = this.getOriginsMs(
      samples.slice(Math.floor(samples.length / 2)),
    ).sort((first, second) => first - second);
    return (
      originsMs[Math.floor(originsMs.length * COMPOSE_ORIGIN_PERCENTILE)] ??
      null
    );
  }

  private getSamplesBeforeStall(): ProgressSample[] {
    const stallTimeMs = this.stallDetector.stallTimeMs ?? Infinity;
    return this.samples.filter(({ arrivalMs }) => arrivalMs < stallTimeMs);
  }

  private getOriginsMs(samples: ProgressSample[]): number[] {
    return samples.map(sample => getCandidateOriginMs(sample, this.rate));
  }

  private isFromBeforeSeek(sample: ProgressSample): boolean {
    return (
      sample.arrivalMs - this.start.arrivalMs < STALE_EVENT_WINDOW_MS &&
      getCandidateOriginMs(sample, this.rate) <
        getCandidateOriginMs(this.start, this.rate) - PROGRESS_TIMEOUT_MS
    );
  }
}
