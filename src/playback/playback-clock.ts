import {
  getCandidateOriginMs,
  getEarliestOriginMs,
  type ProgressSample,
} from './progress-sample';

/** The longest interval between two advancing events of uninterrupted playback. */
export const PROGRESS_TIMEOUT_MS = 150;

const ORIGIN_WINDOW_MS = 1000;
/** Events from before a seek can still arrive for this long after it. */
const STALE_EVENT_WINDOW_MS = 500;
/** ExoPlayer's positions are biased until the audio output reports timestamps. */
const WARM_UP_MS = 750;
const STALL_THRESHOLD_MS = 80;
const STALL_SAMPLE_COUNT = 8;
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
  private recentSamples: ProgressSample[] = [];

  constructor(rate: number, startPositionMs: number, startTimeMs: number) {
    this.rate = rate;
    this.start = { positionMs: startPositionMs, arrivalMs: startTimeMs };
  }

  getReportedPositionMs(): number {
    return (this.samples.at(-1) ?? this.start).positionMs;
  }

  /** Returns the updated estimate, or null when `sample` does not advance playback. */
  addSample(sample: ProgressSample): ClockAnchor | null {
    if (
      sample.positionMs <= this.getReportedPositionMs() ||
      this.isFromBeforeSeek(sample)
    ) {
      return null;
    }
    const { arrivalMs } = sample;
    const intervalMs =
      arrivalMs - (this.samples.at(-1) ?? this.start).arrivalMs;
    // The origin from before a gap in the events would outlive a stall.
    const windowMs = intervalMs > PROGRESS_TIMEOUT_MS ? 0 : ORIGIN_WINDOW_MS;
    this.samples.push(sample);
    this.recentSamples = [...this.recentSamples, sample].filter(
      recentSample => arrivalMs - recentSample.arrivalMs <= windowMs,
    );
    const originMs = getEarliestOriginMs(this.recentSamples, this.rate);
    return {
      positionMs: (arrivalMs - originMs) * this.rate,
      timeMs: arrivalMs,
      rate: this.rate,
    };
  }

  /**
   * Whether the sound has fallen behind the wall clock. Events that a busy
   * JavaScript thread delivers late do not count: the origin returns after them.
   */
  hasStalled(): boolean {
    return this.findStallIndex() !== null;
  }

  /** Returns when position 0 was heard, up to the first stall; null without samples. */
  getAudioOriginMs(): number | null {
    const samples = this.samples.slice(0, this.findStallIndex() ?? undefined);
    const originsMs = samples
      .slice(Math.floor(samples.length / 2))
      .map(sample => getCandidateOriginMs(sample, this.rate))
      .sort((first, second) => first - second);
    return (
      originsMs[Math.floor(originsMs.length * COMPOSE_ORIGIN_PERCENTILE)] ??
      null
    );
  }

  private isFromBeforeSeek(sample: ProgressSample): boolean {
    return (
      sample.arrivalMs - this.start.arrivalMs < STALE_EVENT_WINDOW_MS &&
      getCandidateOriginMs(sample, this.rate) <
        getCandidateOriginMs(this.start, this.rate) - PROGRESS_TIMEOUT_MS
    );
  }

  /** Returns the index of the first of a series of samples that all lag the earlier ones. */
  private findStallIndex(): number | null {
    let earliestOriginMs = Infinity;
    let lateSamples: ProgressSample[] = [];
    for (const [index, sample] of this.samples.entries()) {
      if (sample.arrivalMs - this.samples[0].arrivalMs < WARM_UP_MS) {
        continue;
      }
      const originMs = getCandidateOriginMs(sample, this.rate);
      earliestOriginMs = Math.min(earliestOriginMs, originMs);
      const isLate = originMs - earliestOriginMs > STALL_THRESHOLD_MS;
      lateSamples = isLate ? [...lateSamples, sample] : [];
      // Queued events arrive in one burst, so the series must also span wall time.
      if (
        lateSamples.length >= STALL_SAMPLE_COUNT &&
        sample.arrivalMs - lateSamples[0].arrivalMs > 2 * PROGRESS_TIMEOUT_MS
      ) {
        return index + 1 - lateSamples.length;
      }
    }
    return null;
  }
}
