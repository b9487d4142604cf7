import {
  ALL_FORMATS,
  BlobSource,
  CanvasSink,
  Input,
  type InputVideoTrack,
} from 'mediabunny';
import { MediaError } from '../../../src/services/media-engine';
import { readBlob } from '../blob-store';

export async function openInput(path: string): Promise<Input> {
  try {
    const input = new Input({
      formats: ALL_FORMATS,
      source: new BlobSource(readBlob(path)),
    });
    await input.getTracks();
    return input;
  } catch (error) {
    throw new MediaError('unreadable', `Cannot read "${path}": ${error}`);
  }
}

export async function openVideoTrack(path: string): Promise<InputVideoTrack> {
  const track = await (await openInput(path)).getPrimaryVideoTrack();
  if (!track) {
    throw new MediaError('unreadable', `"${path}" has no video track.`);
  }
  return track;
}

/** Decodes upright frames whose short side is at most `maxShortSide`, with even dimensions. */
export async function createFrameSink(
  track: InputVideoTrack,
  maxShortSide: number,
): Promise<CanvasSink> {
  if (!(await track.canDecode())) {
    throw new MediaError(
      'unsupported_codec',
      `This browser cannot decode codec ${await track.getCodec()}.`,
    );
  }
  const width = await track.getDisplayWidth();
  const height = await track.getDisplayHeight();
  const scale = Math.min(1, maxShortSide / Math.min(width, height));
  const scaleToEven = (length: number): number =>
    2 * Math.round((length * scale) / 2);
  return new CanvasSink(track, {
    width: scaleToEven(width),
    height: scaleToEven(height),
    fit: 'fill',
    poolSize: 2,
  });
}
