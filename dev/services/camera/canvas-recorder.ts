import { CanvasSource } from 'mediabunny';
import type {
  CameraRecorder,
  Capture,
  CaptureResult,
} from '../../../src/services/camera';
import { getSwitch } from '../../switches';
import {
  createMp4Output,
  saveMp4Output,
  VIDEO_ENCODING,
} from '../media-engine/mp4-output';

/** Encodes the frames that a frame source draws on `canvas`, each at its capture time. */
export class CanvasRecorder implements CameraRecorder {
  private frameWaiters: ((captureTimeMs: number) => void)[] = [];

  constructor(
    private readonly canvas: HTMLCanvasElement,
    private readonly frameRate: number,
    private readonly closeSignal: AbortSignal,
  ) {
    closeSignal.addEventListener('abort', () =>
      this.notifyFrame(performance.now()),
    );
  }

  notifyFrame(captureTimeMs: number): void {
    this.frameWaiters.splice(0).forEach(resolve => resolve(captureTimeMs));
  }

  async startCapture(outputPath: string): Promise<Capture> {
    await new Promise(resolve =>
      setTimeout(resolve, Number(getSwitch('cameraDelay'))),
    );
    const source = new CanvasSource(this.canvas, VIDEO_ENCODING);
    const output = createMp4Output();
    output.addVideoTrack(source);
    await output.start();
    this.closeSignal.throwIfAborted();

    const frameDurationMs = 1000 / this.frameRate;
    const videoOriginMs = await this.waitForFrame();
    await source.add(0, frameDurationMs / 1000);

    let isStopped = false;
    const recordFrames = async (): Promise<CaptureResult> => {
      let timestampMs = 0;
      // Frames that arrive while the encoder is busy are dropped.
      while (!isStopped && !this.closeSignal.aborted) {
        timestampMs = (await this.waitForFrame()) - videoOriginMs;
        await source.add(timestampMs / 1000, frameDurationMs / 1000);
      }
      const wasInterrupted = !isStopped;
      await saveMp4Output(output, outputPath);
      return {
        videoOriginMs,
        videoDurationMs: timestampMs + frameDurationMs,
        wasInterrupted,
      };
    };
    return {
      result: recordFrames(),
      stop: () => {
        isStopped = true;
        // A hidden tab or an unplugged webcam delivers no further frame.
        this.notifyFrame(performance.now());
      },
    };
  }

  private waitForFrame(): Promise<number> {
    return new Promise(resolve => this.frameWaiters.push(resolve));
  }
}
