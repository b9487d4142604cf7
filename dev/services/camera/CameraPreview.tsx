import { useEffect, useEffectEvent, useId, useRef, type JSX } from 'react';
import type {
  CameraPreviewProps,
  CameraRecorder,
} from '../../../src/services/camera';
import type { ColorMatrix } from '../../../src/services/color-matrix';
import { useSwitch } from '../../use-switch';
import { isIdentityMatrix } from '../media-engine/apply-color-matrix';
import { CanvasRecorder } from './canvas-recorder';
import type { FrameSourceOptions } from './frame-source';
import { startSamplePerformer } from './sample-performer';
import { startWebcam } from './webcam';

/** Expands the 3×4 matrix to the 4×5 one of `feColorMatrix`. */
function formatSvgMatrix(matrix: ColorMatrix): string {
  const rows = [0, 4, 8].map(start => [
    ...matrix.slice(start, start + 3),
    0,
    matrix[start + 3],
  ]);
  return [...rows.flat(), 0, 0, 0, 1, 0].join(' ');
}

export function CameraPreview({
  position,
  frameRate,
  colorMatrix,
  onRecorderChange,
  onUnavailable,
}: CameraPreviewProps): JSX.Element {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const filterId = useId();
  const sourceName = useSwitch('camera');
  const reportRecorder = useEffectEvent((recorder: CameraRecorder | null) =>
    onRecorderChange(recorder),
  );
  const reportUnavailable = useEffectEvent(() => onUnavailable());

  useEffect(() => {
    if (sourceName === 'none') {
      reportUnavailable();
      return;
    }
    const canvas = canvasRef.current!;
    const controller = new AbortController();
    const recorder = new CanvasRecorder(canvas, frameRate, controller.signal);
    let isReady = false;
    const options: FrameSourceOptions = {
      context: canvas.getContext('2d', { alpha: false })!,
      position,
      frameRate,
      signal: controller.signal,
      onFrame(captureTimeMs) {
        recorder.notifyFrame(captureTimeMs);
        if (!isReady) {
          isReady = true;
          reportRecorder(recorder);
        }
      },
    };
    if (sourceName === 'webcam') {
      startWebcam(options).catch(() => startSamplePerformer(options));
    } else {
      startSamplePerformer(options);
    }
    return () => {
      controller.abort();
      reportRecorder(null);
    };
  }, [frameRate, position, sourceName]);

  const filter = isIdentityMatrix(colorMatrix)
    ? undefined
    : `url(#${filterId})`;
  return (
    <>
      <svg className="fill-parent" aria-hidden>
        <filter id={filterId} colorInterpolationFilters="sRGB">
          <feColorMatrix values={formatSvgMatrix(colorMatrix)} />
        </filter>
      </svg>
      <canvas
        ref={canvasRef}
        width={540}
        height={960}
        className="fill-parent"
        style={{ filter }}
      />
    </>
  );
}
