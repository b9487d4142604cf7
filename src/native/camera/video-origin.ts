/** Every time is on the `performance.now()` clock. */
export interface CaptureTimes {
  startCallMs: number;
  startResolvedMs: number;
  /** The minimum, over the capture, of the time minus the duration recorded by then. */
  latestOriginMs: number;
  /** Null when the capture was interrupted. */
  stopCallMs: number | null;
}

export interface CapturedVideo {
  durationMs: number;
  frameRate: number;
}

/** Estimates when the video's time 0 was captured. */
export function estimateVideoOriginMs(
  platform: string,
  { startCallMs, startResolvedMs, latestOriginMs, stopCallMs }: CaptureTimes,
  { durationMs, frameRate }: CapturedVideo,
): number {
  // The iOS recorder starts the file's timeline just before its promise resolves.
  if (platform === 'ios') {
    return startResolvedMs;
  }
  if (stopCallMs === null) {
    return latestOriginMs;
  }

  // Android's promise resolves before any frame, so count back from the stop
  // call, which on average follows the last frame by half a frame interval.
  const frameIntervalMs = 1000 / frameRate;
  const lastFrameTimestampMs = durationMs - frameIntervalMs;
  const originMs = stopCallMs - lastFrameTimestampMs - frameIntervalMs / 2;
  return Math.min(Math.max(originMs, startCallMs), latestOriginMs);
}
