import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;

/** Converts `wav`, which is input 0, to the format of `outputName`. */
export function convertWav(
  wav: Buffer,
  outputName: string,
  ffmpegOptions: string,
): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'lipcue-media-'));
  try {
    writeFileSync(path.join(directory, 'input.wav'), wav);
    execFileSync(
      'ffmpeg',
      [
        '-v',
        'error',
        '-i',
        'input.wav',
        ...ffmpegOptions.split(' '),
        outputName,
      ],
      { cwd: directory },
    );
    return readFileSync(path.join(directory, outputName));
  } finally {
    rmSync(directory, { recursive: true });
  }
}
