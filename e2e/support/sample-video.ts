import type { Page } from '@playwright/test';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';

export interface SampleVideoOptions {
  /** The stored size, before `rotation`. */
  width?: number;
  height?: number;
  rotation?: Rotation;
  /** When each frame starts. The last entry is the video's end. */
  timesMs?: number[];
}

const DEFAULT_TIMES_MS = Array.from({ length: 51 }, (_, index) => 100 * index);

/** Runs in the page. Draws a sunrise over hills, after one black frame. */
async function encodeFrames({
  width,
  height,
  timesMs,
}: Required<Omit<SampleVideoOptions, 'rotation'>>) {
  const frames: { type: 'key' | 'delta'; bytes: number[] }[] = [];
  const encoder = new VideoEncoder({
    output(chunk) {
      const bytes = new Uint8Array(chunk.byteLength);
      chunk.copyTo(bytes);
      frames.push({ type: chunk.type, bytes: [...bytes] });
    },
    error: reportError,
  });
  encoder.configure({ codec: 'vp8', width, height });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false })!;
  const sky = context.createLinearGradient(0, 0, 0, height);
  sky.addColorStop(0, '#5b3fd1');
  sky.addColorStop(0.45, '#f2608a');
  sky.addColorStop(0.75, '#ffb45e');

  for (const timeMs of timesMs.slice(0, -1)) {
    const frame = new VideoFrame(canvas, { timestamp: 1000 * timeMs });
    encoder.encode(frame);
    frame.close();
    context.fillStyle = sky;
    context.fillRect(0, 0, width, height);
    for (const [color, x, y, radius] of [
      ['#fff1b8', 0.55, 0.6 - timeMs / 25_000, 0.11],
      ['#8a3a86', 0.9, 1.3, 0.65],
      ['#3d2266', 0.15, 1.45, 0.78],
    ] as const) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x * width, y * height, radius * height, 0, 2 * Math.PI);
      context.fill();
    }
  }
  await encoder.flush();
  return frames;
}

/** Returns a silent MP4 whose first frame is black. `page` must show the preview. */
export async function createSampleVideo(
  page: Page,
  {
    width = 640,
    height = 360,
    rotation = 0,
    timesMs = DEFAULT_TIMES_MS,
  }: SampleVideoOptions = {},
): Promise<Buffer> {
  const frames = await page.evaluate(encodeFrames, { width, height, timesMs });
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source, { rotation });
  await output.start();
  for (const [index, { type, bytes }] of frames.entries()) {
    const [startMs, endMs] = timesMs.slice(index);
    await source.add(
      new EncodedPacket(
        Uint8Array.from(bytes),
        type,
        startMs / 1000,
        (endMs - startMs) / 1000,
      ),
      {
        decoderConfig: { codec: 'vp8', codedWidth: width, codedHeight: height },
      },
    );
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

/** Presses the gallery button, and picks a file with the content `buffer`. */
export async function pickVideo(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: 'Use a video from my gallery' })
    .click();
  await (
    await fileChooser
  ).setFiles({ name: 'video.mp4', mimeType: 'video/mp4', buffer });
}
