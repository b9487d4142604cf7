import type { ComponentType } from 'react';
import type { ColorMatrix } from './color-matrix';

/** Camera and microphone together: `granted` only when both are. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export type CameraPosition = 'front' | 'back';

export interface CaptureResult {
  /** When the file's first frame was captured, on the `performance.now()` clock. */
  videoOriginMs: number;
  videoDurationMs: number;
  /** True when the capture ended without a call to `stop`. */
  wasInterrupted: boolean;
}

export interface Capture {
  /** Resolves once the file is complete at `outputPath`, whatever ended the capture. */
  result: Promise<CaptureResult>;
  /** Ends the capture. Does nothing when it has already ended. */
  stop(): void;
}

export interface CameraRecorder {
  /** Starts a capture without audio, and resolves when its frames flow. */
  startCapture(outputPath: string): Promise<Capture>;
}

export interface CameraPreviewProps {
  position: CameraPosition;
  frameRate: 30 | 60;
  /** Applies to the preview only; the captured file has the original colors. */
  colorMatrix: ColorMatrix;
  /** Receives a recorder when the camera can capture, and null while it cannot. */
  onRecorderChange(recorder: CameraRecorder | null): void;
  /** The device has no camera at `position`, or the camera failed to open. */
  onUnavailable(): void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, and holds the camera open while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
