import { execFileSync } from 'node:child_process';
import path from 'node:path';

/**
 * Converts `wav`, which is input 0, to the format of `outputName`. It runs the server's
 * WebAssembly build of FFmpeg, so the tests need no system package.
 */
export function convertWav(
  wav: Buffer,
  outputName: string,
  ffmpegOptions: string,
): Buffer {
  const extension = path.extname(outputName).slice(1);
  const format = extension === 'm4a' ? 'ipod' : extension;
  return execFileSync(
    process.execPath,
    `--import tsx dev/convert-media.ts ${ffmpegOptions} -f ${format}`.split(
      ' ',
    ),
    { cwd: 'server', input: wav, maxBuffer: Infinity },
  );
}
