import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';

export const TITLE = {
  en: 'Last slice',
  fr: 'Dernière part',
  es: 'Última porción',
  de: 'Letztes Stück',
  pt: 'Última fatia',
  ja: '最後の一切れ',
  ko: '마지막 조각',
  ar: 'آخر قطعة',
  hi: 'आख़िरी टुकड़ा',
  id: 'Potongan terakhir',
  tr: 'Son dilim',
};

export const CUE = {
  startMs: 500,
  endMs: 1500,
  text: 'My pizza!',
  speaker: null,
  words: [
    { startMs: 500, endMs: 800, text: 'My ' },
    { startMs: 800, endMs: 1500, text: 'pizza!' },
  ],
};

export const WAVEFORM_PEAKS = new Array(64).fill(0.5);

/** An MP4 container around `payload`, which starts at byte 24. */
export function createAudio(payload = '0123456789') {
  const createBox = (type: string, content: string) => {
    const box = Buffer.from(`....${type}${content}`);
    box.writeUInt32BE(box.length);
    return box;
  };
  return Buffer.concat([
    createBox('ftyp', ''),
    createBox('moov', ''),
    createBox('mdat', payload),
  ]);
}

export interface SoundFixture {
  /** Overrides for `sounds/<id>.yaml`. */
  source?: object;
  /** Overrides for `rendered/<id>.json`. */
  rendered?: object;
  audio?: Buffer;
}

/** Writes a valid catalog, then `files` over it. The directory is deleted after the test. */
export async function writeCatalog(
  sounds: Record<string, SoundFixture> = { 'last-slice': {} },
  files: Record<string, string | Buffer> = {},
) {
  const directory = await mkdtemp(join(tmpdir(), 'lipcue-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const defaultFiles: typeof files = { 'schedule.yaml': '' };
  for (const [id, sound] of Object.entries(sounds)) {
    defaultFiles[`sounds/${id}.yaml`] = stringify({
      title: TITLE,
      mood: 'funny',
      category: 'comedy',
      isFree: false,
      ...sound.source,
    });
    defaultFiles[`rendered/${id}.json`] = JSON.stringify({
      durationMs: 2000,
      transcript: [CUE],
      waveformPeaks: WAVEFORM_PEAKS,
      isAi: true,
      ...sound.rendered,
    });
    defaultFiles[`rendered/${id}.m4a`] = sound.audio ?? createAudio();
  }
  for (const [name, content] of Object.entries({ ...defaultFiles, ...files })) {
    const path = join(directory, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
  }
  return directory;
}
