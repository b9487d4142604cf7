import { advancePosition } from '../src/playback/advance-position';
import {
  PlaybackClock,
  type ClockAnchor,
} from '../src/playback/playback-clock';
import type { ProgressSample } from '../src/playback/progress-sample';

const PROGRESS_INTERVAL_MS = 50;
const FRAME_INTERVAL_MS = 1000 / 60;

interface Interval {
  startMs: number;
  durationMs: number;
}

/** Times are wall times since the sound started, so the true audio origin is 0. */
export interface PlaybackScenario {
  rate: number;
  soundDurationMs: number;
  /** The delivery delay of each progress event; the list repeats. */
  delaysMs: number[];
  firstEventMs?: number;
  /** The sound holds its position, and the player reports no buffering. */
  stall?: Interval;
  /** The JavaScript thread is blocked, and receives the queued events afterward. */
  threadBlock?: Interval;
}

export interface SimulatedFrame {
  timeMs: number;
  displayedMs: number;
  /** The distance from the true position, in wall time. */
  errorMs: number;
  /** The same, for a display of the last progress event. */
  rawErrorMs: number;
}

const NO_INTERVAL = { startMs: Infinity, durationMs: 0 };

/** Feeds a player's progress events to the app's clock, and draws 60 frames a second. */
export function simulatePlayback({
  rate,
  soundDurationMs,
  delaysMs,
  firstEventMs = PROGRESS_INTERVAL_MS,
  stall = NO_INTERVAL,
  threadBlock = NO_INTERVAL,
}: PlaybackScenario) {
  const endMs = soundDurationMs / rate + stall.durationMs;
  const getTruePositionMs = (timeMs: number) =>
    (timeMs - Math.min(Math.max(timeMs - stall.startMs, 0), stall.durationMs)) *
    rate;

  const samples: ProgressSample[] = [];
  for (let ms = firstEventMs; ms < endMs; ms += PROGRESS_INTERVAL_MS) {
    const arrivalMs = ms + delaysMs[samples.length % delaysMs.length];
    const unblockMs = threadBlock.startMs + threadBlock.durationMs;
    const isBlocked = arrivalMs >= threadBlock.startMs && arrivalMs < unblockMs;
    samples.push({
      positionMs: getTruePositionMs(ms),
      arrivalMs: isBlocked ? unblockMs : arrivalMs,
    });
  }

  const clock = new PlaybackClock(rate, 0, 0);
  const frames: SimulatedFrame[] = [];
  let anchor: ClockAnchor | null = null;
  let displayedMs = 0;
  let rawMs = 0;
  for (let timeMs = 0; timeMs < endMs; timeMs += FRAME_INTERVAL_MS) {
    while (samples[0]?.arrivalMs <= timeMs) {
      const sample = samples.shift()!;
      rawMs = sample.positionMs;
      anchor = clock.addSample(sample) ?? anchor;
    }
    if (anchor) {
      displayedMs = advancePosition(
        displayedMs,
        anchor,
        timeMs,
        FRAME_INTERVAL_MS,
      );
    }
    const trueMs = getTruePositionMs(timeMs);
    frames.push({
      timeMs,
      displayedMs,
      errorMs: Math.abs(displayedMs - trueMs) / rate,
      rawErrorMs: Math.abs(rawMs - trueMs) / rate,
    });
  }
  return { clock, frames };
}
