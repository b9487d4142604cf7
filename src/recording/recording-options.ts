export const SPEEDS = [0.5, 0.75, 1, 1.5, 2, 3] as const;

/** The clip's speed-up. During the capture, the sound plays at `1 / speed`. */
export type Speed = (typeof SPEEDS)[number];

export const TIMER_OPTIONS_SECONDS = [0, 3, 10] as const;

export type TimerSeconds = (typeof TIMER_OPTIONS_SECONDS)[number];

export function getNextTimerSeconds(timerSeconds: TimerSeconds): TimerSeconds {
  const nextIndex = TIMER_OPTIONS_SECONDS.indexOf(timerSeconds) + 1;
  return TIMER_OPTIONS_SECONDS[nextIndex % TIMER_OPTIONS_SECONDS.length];
}

/** Slow motion stretches the capture, so it needs more frames to reach 30 fps. */
export function getCaptureFrameRate(speed: Speed): 30 | 60 {
  return speed < 1 ? 60 : 30;
}
