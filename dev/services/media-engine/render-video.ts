import { CanvasSource } from 'mediabunny';
import type {
  MediaJobOptions,
  RenderPlan,
} from '../../../src/services/media-engine';
import { applyColorMatrix } from './apply-color-matrix';
import { createFrameSink, openVideoTrack } from './media-input';
import { VIDEO_ENCODING, writeMp4 } from './mp4-output';

export async function renderVideo(
  plan: RenderPlan,
  { signal, onProgress }: MediaJobOptions = {},
): Promise<void> {
  const track = await openVideoTrack(plan.inputPath);
  const sink = await createFrameSink(track, plan.maxShortSide);
  const inputStart = await track.getFirstTimestamp();
  const { averagePacketRate } = await track.computePacketStats();

  const duration = plan.durationMs / 1000;
  const frameDuration = 1 / plan.maxFrameRate;
  const frameCount = Math.max(1, Math.round(duration / frameDuration));
  // The sink returns the last frame before a time; half a frame later, that is the nearest one.
  const firstInputTime =
    inputStart + plan.trimStartMs / 1000 + 0.5 / averagePacketRate;
  const inputTimes = Array.from({ length: frameCount }, (_, index) =>
    Math.max(inputStart, firstInputTime + index * frameDuration * plan.speed),
  );

  const { width, height } = (await sink.getCanvas(inputStart))!.canvas;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!;

  await writeMp4(plan.outputPath, signal, async output => {
    const source = new CanvasSource(canvas, VIDEO_ENCODING);
    output.addVideoTrack(source);
    await output.start();
    let frameIndex = 0;
    for await (const frame of sink.canvasesAtTimestamps(inputTimes)) {
      signal?.throwIfAborted();
      context.drawImage(frame!.canvas, 0, 0);
      applyColorMatrix(context, plan.colorMatrix);
      const timestamp = frameIndex * frameDuration;
      frameIndex += 1;
      await source.add(
        timestamp,
        frameIndex === frameCount ? duration - timestamp : frameDuration,
      );
      onProgress?.(frameIndex / frameCount);
    }
  });
}
