import {
  BufferTarget,
  Mp4OutputFormat,
  Output,
  type VideoEncodingConfig,
} from 'mediabunny';
import { writeEntry } from '../blob-store';

export type Mp4Output = Output<Mp4OutputFormat, BufferTarget>;

export const VIDEO_ENCODING: VideoEncodingConfig = {
  codec: 'avc',
  bitrate: 3_000_000,
};

export function createMp4Output(): Mp4Output {
  return new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
}

export async function saveMp4Output(
  output: Mp4Output,
  path: string,
): Promise<void> {
  await output.finalize();
  await writeEntry(
    path,
    new Blob([output.target.buffer!], { type: 'video/mp4' }),
  );
}

/** Runs `addTracks` on a new output and saves it; a failure or an abort leaves no file. */
export async function writeMp4(
  path: string,
  signal: AbortSignal | undefined,
  addTracks: (output: Mp4Output) => Promise<void>,
): Promise<void> {
  const output = createMp4Output();
  try {
    await addTracks(output);
    signal?.throwIfAborted();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await saveMp4Output(output, path);
}
