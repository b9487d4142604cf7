// Converts stdin to stdout with the FFmpeg output options in the arguments.
// The app's end-to-end tests encode their input files with it.
import { buffer } from 'node:stream/consumers';
import { runFfmpeg } from '../src/audio/run-ffmpeg.js';

const { output } = await runFfmpeg({
  input: await buffer(process.stdin),
  inputOptions: [],
  outputOptions: process.argv.slice(2),
});
process.stdout.write(output);
