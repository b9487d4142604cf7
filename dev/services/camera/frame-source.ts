import type { CameraPosition } from '../../../src/services/camera';

export interface FrameSourceOptions {
  context: CanvasRenderingContext2D;
  position: CameraPosition;
  frameRate: number;
  /** Aborting stops the source. */
  signal: AbortSignal;
  /** A new frame is on the canvas; `captureTimeMs` is on the `performance.now()` clock. */
  onFrame(captureTimeMs: number): void;
}
