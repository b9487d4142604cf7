import { readFile } from 'node:fs/promises';
import { BufferSource, Input, MP4 } from 'mediabunny';

export interface TrackInfo {
  codec: string | null;
  durationMs: number;
}

/** Lists the tracks of an MP4 file; rejects for any other format. */
export async function probeMp4(path: string): Promise<TrackInfo[]> {
  const input = new Input({
    formats: [MP4],
    source: new BufferSource(await readFile(path)),
  });
  return Promise.all(
    (await input.getTracks()).map(async track => ({
      codec: await track.getCodec(),
      durationMs: 1000 * (await track.computeDuration()),
    })),
  );
}
