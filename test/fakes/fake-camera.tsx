import { useEffect, useEffectEvent } from 'react';
import type {
  CameraPermission,
  CameraPosition,
  CameraPreviewProps,
  Capture,
  CaptureResult,
} from '../../src/services/camera';
import type { FakeFiles } from './fake-files';

interface FakeCapture {
  position: CameraPosition;
  frameRate: number;
  videoOriginMs: number;
  /** Null until the capture ends. */
  durationMs: number | null;
  /** Ends the capture as the system does for a call. */
  interrupt(): void;
  /** Ends the capture without a file. */
  fail(): void;
}

/** A camera on the fake clock. A captured file holds the JSON `{durationMs}`. */
export function createFakeCamera(files: FakeFiles) {
  const camera = {
    permission: 'granted' as CameraPermission,
    /** What the user answers to the system's prompt. */
    promptAnswer: 'granted' as CameraPermission,
    availablePositions: ['front', 'back'] as CameraPosition[],
    firstFrameDelayMs: 0,
    /** The props of the mounted preview; null while the camera is closed. */
    preview: null as CameraPreviewProps | null,
    captures: [] as FakeCapture[],
    getPermission: jest.fn(
      async (): Promise<CameraPermission> => camera.permission,
    ),
    requestPermission: jest.fn(async (): Promise<CameraPermission> => {
      camera.permission = camera.promptAnswer;
      return camera.permission;
    }),
    Preview,
  };

  async function startCapture(outputPath: string): Promise<Capture> {
    const { position, frameRate } = camera.preview!;
    await new Promise(resolve => setTimeout(resolve, camera.firstFrameDelayMs));
    let stop = () => {};
    const result = new Promise<CaptureResult>((resolve, reject) => {
      const capture: FakeCapture = {
        position,
        frameRate,
        videoOriginMs: performance.now(),
        durationMs: null,
        interrupt: () => finish(true),
        fail() {
          capture.durationMs = 0;
          reject(new Error('The encoder failed.'));
        },
      };
      function finish(wasInterrupted: boolean) {
        if (capture.durationMs === null) {
          const { videoOriginMs } = capture;
          const durationMs = performance.now() - videoOriginMs;
          capture.durationMs = durationMs;
          files.createFile(outputPath, JSON.stringify({ durationMs }));
          resolve({
            videoOriginMs,
            videoDurationMs: durationMs,
            wasInterrupted,
          });
        }
      }
      stop = () => finish(false);
      camera.captures.push(capture);
    });
    return { result, stop };
  }

  function Preview(props: CameraPreviewProps): null {
    useEffect(() => {
      camera.preview = props;
      return () => {
        camera.preview = null;
      };
    });

    const openCamera = useEffectEvent(() => {
      if (camera.availablePositions.includes(props.position)) {
        props.onRecorderChange({ startCapture });
      } else {
        props.onUnavailable();
      }
    });
    useEffect(() => openCamera(), [props.position]);
    return null;
  }

  return camera;
}
