import { moveFile } from '@dr.pogodin/react-native-fs';
import { AppState, Platform } from 'react-native';
import type { CameraVideoOutput } from 'react-native-vision-camera';
import type { Capture, CaptureResult } from '../../services/camera';
import { deleteIfExists } from '../delete-if-exists';
import { mediaEngine } from '../media-engine';
import { resolvePath } from '../paths';
import { Recording } from './recording';
import { estimateVideoOriginMs } from './video-origin';

export interface CaptureSource {
  videoOutput: CameraVideoOutput;
  frameRate: number;
  /** Aborts when the camera stops delivering frames. */
  signal: AbortSignal;
}

/**
 * iOS's persistent recorder outlives its camera and loses its encoder in the
 * background, so it has to be stopped as soon as the app is inactive.
 */
function watchInterruptions(recording: Recording, signal: AbortSignal): void {
  const interrupt = (): void => recording.interrupt();
  const subscription = AppState.addEventListener('change', state => {
    if (state !== 'active') {
      interrupt();
    }
  });
  signal.addEventListener('abort', interrupt);
  if (signal.aborted) {
    interrupt();
  }
  recording.finished.then(() => {
    subscription.remove();
    signal.removeEventListener('abort', interrupt);
  });
}

export async function startCapture(
  { videoOutput, frameRate, signal }: CaptureSource,
  outputPath: string,
): Promise<Capture> {
  const absolutePath = resolvePath(outputPath);
  const recorder = await videoOutput.createRecorder({ filePath: absolutePath });
  const recording = new Recording(recorder);

  async function discardCapture(error: unknown): Promise<never> {
    await deleteIfExists(recorder.filePath);
    await deleteIfExists(absolutePath);
    throw recording.error ?? error;
  }

  async function finishCapture(): Promise<CaptureResult> {
    await recording.finished;
    // The persistent recorder ignores the `filePath` setting.
    if (recorder.filePath !== absolutePath) {
      await moveFile(recorder.filePath, absolutePath);
    }
    const { durationMs } = await mediaEngine.probeMedia(outputPath);
    return {
      videoOriginMs: estimateVideoOriginMs(Platform.OS, recording.times, {
        durationMs,
        frameRate,
      }),
      videoDurationMs: durationMs,
      wasInterrupted: recording.times.stopCallMs === null,
    };
  }

  await recording.start().catch(discardCapture);
  watchInterruptions(recording, signal);
  return {
    result: finishCapture().catch(discardCapture),
    stop: () => recording.stop(),
  };
}
