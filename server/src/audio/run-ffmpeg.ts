import createFfmpegCore from '@ffmpeg/core';
import { compileWasm } from './compile-wasm.js';

export class FfmpegError extends Error {}

export interface FfmpegJob {
  input: Uint8Array;
  inputOptions: string[];
  outputOptions: string[];
}

export interface FfmpegResult {
  output: Uint8Array<ArrayBuffer>;
  log: string;
}

/** Runs FFmpeg's WebAssembly build on in-memory files. Blocks the thread. */
export async function runFfmpeg(job: FfmpegJob): Promise<FfmpegResult> {
  const wasmModule = await compileWasm('@ffmpeg/core/wasm');
  // The package is built for web workers and reads `self.location` on startup.
  Object.assign(globalThis, { self: { location: { href: import.meta.url } } });
  // FFmpeg's main function is not reentrant, so each job gets a new instance.
  const ffmpeg = await createFfmpegCore({
    instantiateWasm(imports, onInstantiated) {
      onInstantiated(new WebAssembly.Instance(wasmModule, imports));
      return {};
    },
  });

  const logLines: string[] = [];
  ffmpeg.setLogger(({ message }) => logLines.push(message));
  ffmpeg.FS.writeFile('input', job.input);
  const exitCode = ffmpeg.exec(
    ...['-hide_banner', '-nostats'],
    ...[...job.inputOptions, '-i', 'input'],
    ...[...job.outputOptions, 'output'],
  );
  const log = logLines.join('\n');
  if (exitCode !== 0) {
    throw new FfmpegError(`FFmpeg exited with code ${exitCode}:\n${log}`);
  }
  return { output: ffmpeg.FS.readFile('output'), log };
}
