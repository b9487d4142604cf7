import type { CameraRecorder, Capture } from '../services/camera';
import type { FileStore } from '../services/files';
import {
  createTemporaryPath,
  deleteTemporaryFiles,
} from '../storage/temporary-files';

/** A take that ends sooner than this after the sound starts yields no dub. */
const MIN_PERFORMANCE_MS = 1000;
/** The capture outlasts the sound, because a camera drops its in-flight frames on stop. */
const CAPTURE_TAIL_MS = 200;

export type TakeState =
  | { phase: 'idle' | 'starting' | 'recording' | 'finishing' }
  | { phase: 'countdown'; remainingSeconds: number };

export type StopReason = 'sound_ended' | 'user' | 'interruption' | 'unmount';

export interface RecordedVideo {
  videoPath: string;
  captureLeadMs: number;
  videoDurationMs: number;
}

export type TakeOutcome =
  | { status: 'recorded'; video: RecordedVideo; wasInterrupted: boolean }
  | { status: 'cancelled' | 'too_short' | 'interrupted' | 'failed' };

/** Times on the camera's clock. */
interface SoundTiming {
  /** When position 0 was heard, or null if it never was. */
  audioOriginMs: number | null;
  stallStartMs: number | null;
}

export interface TakeSessionOptions {
  timerSeconds: number;
  recorder: CameraRecorder;
  files: FileStore;
  /** Plays the sound from position 0. */
  startSound(): void;
  stopSound(): SoundTiming;
  onStateChange(state: TakeState): void;
}

function delay(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * One take: countdown, starting, recording, finishing. The capture starts
 * first and the sound follows once frames flow, so the video holds all of it.
 */
export class TakeSession {
  private readonly options: TakeSessionOptions;
  private readonly videoPath = createTemporaryPath('mp4');
  private readonly stopped: Promise<void>;
  private stopReason: StopReason | null = null;
  private resolveStopped = (): void => {};

  constructor(options: TakeSessionOptions) {
    this.options = options;
    this.stopped = new Promise(resolve => {
      this.resolveStopped = resolve;
    });
  }

  /** Never rejects. Only the outcome `recorded` leaves a file. */
  async run(): Promise<TakeOutcome> {
    await this.runCountdown();
    if (this.stopReason) {
      return { status: 'cancelled' };
    }
    const outcome = await this.runCapture().catch(
      (): TakeOutcome => ({ status: 'failed' }),
    );
    if (outcome.status !== 'recorded') {
      await deleteTemporaryFiles(this.options.files, [this.videoPath]);
    }
    return outcome;
  }

  /** Ends the take in any phase. The first `reason` decides the outcome. */
  stop(reason: StopReason): void {
    this.stopReason ??= reason;
    this.resolveStopped();
  }

  private async runCountdown(): Promise<void> {
    let remainingSeconds = this.options.timerSeconds;
    while (remainingSeconds > 0 && !this.stopReason) {
      this.options.onStateChange({ phase: 'countdown', remainingSeconds });
      await Promise.race([delay(1000), this.stopped]);
      remainingSeconds -= 1;
    }
  }

  private async runCapture(): Promise<TakeOutcome> {
    const { recorder, onStateChange } = this.options;
    onStateChange({ phase: 'starting' });
    const capture = await recorder.startCapture(this.videoPath);
    const { audioOriginMs, stallStartMs } = this.stopReason
      ? { audioOriginMs: null, stallStartMs: null }
      : await this.playSoundUntilStopped(capture);

    onStateChange({ phase: 'finishing' });
    if (this.stopReason === 'sound_ended') {
      await delay(CAPTURE_TAIL_MS);
    }
    capture.stop();
    const { videoOriginMs, videoDurationMs } = await capture.result;

    return this.getOutcome(
      audioOriginMs === null
        ? null
        : {
            videoPath: this.videoPath,
            captureLeadMs: audioOriginMs - videoOriginMs,
            // A stall is detected late, and the video after its start is out of sync.
            videoDurationMs: Math.min(
              videoDurationMs,
              (stallStartMs ?? Infinity) - videoOriginMs,
            ),
          },
    );
  }

  private async playSoundUntilStopped(capture: Capture): Promise<SoundTiming> {
    const { startSound, stopSound, onStateChange } = this.options;
    const interrupt = (): void => this.stop('interruption');
    capture.result.then(interrupt, interrupt);
    startSound();
    onStateChange({ phase: 'recording' });
    await this.stopped;
    return stopSound();
  }

  /** `video` is null when the sound was never heard. */
  private getOutcome(video: RecordedVideo | null): TakeOutcome {
    if (this.stopReason === 'unmount') {
      return { status: 'cancelled' };
    }
    const wasInterrupted = this.stopReason === 'interruption';
    if (
      video &&
      (this.stopReason === 'sound_ended' ||
        video.videoDurationMs - video.captureLeadMs >= MIN_PERFORMANCE_MS)
    ) {
      return { status: 'recorded', video, wasInterrupted };
    }
    return { status: wasInterrupted ? 'interrupted' : 'too_short' };
  }
}
