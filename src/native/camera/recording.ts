import type { Recorder } from 'react-native-vision-camera';
import type { CaptureTimes } from './video-origin';

const POLL_INTERVAL_MS = 20;
const FIRST_FRAME_TIMEOUT_MS = 5000;

/** One run of a single-use `Recorder`, with the times that locate its first frame. */
export class Recording {
  readonly times: CaptureTimes = {
    startCallMs: 0,
    startResolvedMs: 0,
    latestOriginMs: Infinity,
    stopCallMs: null,
  };
  /** What the recorder failed with. Its file can be playable nevertheless. */
  error: Error | null = null;
  /** Resolves when the recorder has closed its file, for any reason. */
  readonly finished: Promise<void>;

  private readonly recorder: Recorder;
  private isActive = true;
  private resolveFinished = (): void => {};

  constructor(recorder: Recorder) {
    this.recorder = recorder;
    this.finished = new Promise(resolve => {
      this.resolveFinished = resolve;
    });
  }

  /** Resolves when frames flow. */
  async start(): Promise<void> {
    this.times.startCallMs = performance.now();
    await this.recorder.startRecording(
      () => this.handleFinish(null),
      error => this.handleFinish(error),
    );
    this.times.startResolvedMs = performance.now();
    await this.pollRecordedDuration();
  }

  stop(): void {
    if (this.isActive) {
      this.times.stopCallMs = performance.now();
      this.interrupt();
    }
  }

  interrupt(): void {
    if (this.isActive) {
      this.isActive = false;
      // Rejects only when the recorder has just finished, which its callback reports.
      this.recorder.stopRecording().catch(() => {});
    }
  }

  private handleFinish(error: Error | null): void {
    this.isActive = false;
    this.error ??= error;
    this.resolveFinished();
  }

  /** Resolves at the first frame, and keeps narrowing `latestOriginMs` until the end. */
  private pollRecordedDuration(): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setInterval(() => {
        const { times } = this;
        const recordedMs = this.recorder.recordedDuration * 1000;
        const nowMs = performance.now();

        if (!this.isActive) {
          clearInterval(timer);
          reject(this.error ?? new Error('The capture ended without a frame.'));
        } else if (recordedMs > 0) {
          times.latestOriginMs = Math.min(
            times.latestOriginMs,
            nowMs - recordedMs,
          );
          resolve();
        } else if (nowMs - times.startResolvedMs > FIRST_FRAME_TIMEOUT_MS) {
          this.interrupt();
        }
      }, POLL_INTERVAL_MS);
    });
  }
}
