import type { Pcm } from './pcm.js';
import { runFfmpeg, type FfmpegJob, type FfmpegResult } from './run-ffmpeg.js';

export const SILENCE_LUFS = -70;

export interface MeasuredPcm {
  pcm: Pcm;
  /** Integrated loudness (ITU-R BS.1770). Silence, and audio under 400 ms, measure SILENCE_LUFS. */
  loudnessLufs: number;
}

type FfmpegInput = Omit<FfmpegJob, 'outputOptions'>;

const AAC_BITS_PER_SAMPLE = 2.2;
/** At lower rates, the encoder's error on transients adds up to 2.3 dB to the peaks of speech. */
const MIN_AAC_BIT_RATE = 96_000;

/** Applies FFmpeg `filters` and resamples to `sampleRate`. */
export function filterPcm(
  pcm: Pcm,
  filters: string[],
  sampleRate = pcm.sampleRate,
): Promise<MeasuredPcm> {
  return convertToPcm(createRawInput(pcm), filters, sampleRate);
}

/** Decodes the audio of a media file to mono. Rejects with FfmpegError if it has none. */
export function decodeAudio(
  file: Uint8Array,
  sampleRate: number,
): Promise<MeasuredPcm> {
  return convertToPcm({ input: file, inputOptions: [] }, [], sampleRate);
}

/** Encodes AAC-LC in an M4A file that can play while it downloads. */
export async function encodeM4a(pcm: Pcm): Promise<FfmpegResult['output']> {
  const bitRate = Math.max(
    MIN_AAC_BIT_RATE,
    Math.round(pcm.sampleRate * AAC_BITS_PER_SAMPLE),
  );
  const { output } = await runFfmpeg({
    ...createRawInput(pcm),
    outputOptions: [
      ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', String(bitRate)],
      // Noise substitution and temporal noise shaping add peaks after the limiter.
      ...['-aac_pns', '0', '-aac_tns', '0'],
      ...['-movflags', '+faststart', '-bitexact', '-f', 'ipod'],
    ],
  });
  return output;
}

function createRawInput({ samples, sampleRate }: Pcm): FfmpegInput {
  return {
    input: new Uint8Array(
      samples.buffer,
      samples.byteOffset,
      samples.byteLength,
    ),
    inputOptions: ['-f', 'f32le', '-ar', String(sampleRate), '-ac', '1'],
  };
}

async function convertToPcm(
  input: FfmpegInput,
  filters: string[],
  sampleRate: number,
): Promise<MeasuredPcm> {
  const filterChain = [
    ...filters,
    `aformat=sample_rates=${sampleRate}:channel_layouts=mono`,
    'ebur128=framelog=verbose',
  ].join(',');
  const { output, log } = await runFfmpeg({
    ...input,
    outputOptions: ['-vn', '-af', filterChain, '-f', 'f32le'],
  });
  const summaries = [...log.matchAll(/^\s+I:\s+(\S+) LUFS$/gm)];
  return {
    pcm: { samples: new Float32Array(output.buffer), sampleRate },
    loudnessLufs: Number(summaries.at(-1)?.[1]),
  };
}
