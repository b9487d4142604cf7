import { WAVEFORM_PEAK_COUNT } from '../catalog/sound-schema.js';
import { applyGain, getDurationMs, getPeak, type Pcm } from './pcm.js';
import { encodeM4a, filterPcm, type MeasuredPcm } from './process-audio.js';

export const TARGET_LOUDNESS_LUFS = -16;
const LOUDNESS_TOLERANCE_LU = 0.5;
const MAX_PASS_COUNT = 6;
/** Leaves room for the peaks that AAC encoding adds to speech. */
export const DEFAULT_LIMIT_DBFS = -3.2;
/** Typical for speech: the loudness that the limiter removes, and the LU that a further dB of gain adds. */
const LIMITER_LOSS_DB = 0.4;
const LIMITED_LU_PER_DB = 0.75;

export interface MasteredAudio {
  /** An M4A file. */
  audio: Uint8Array<ArrayBuffer>;
  durationMs: number;
  waveformPeaks: number[];
}

/** Scales audio to TARGET_LOUDNESS_LUFS without limiting its peaks. */
export function normalizeLoudness({ pcm, loudnessLufs }: MeasuredPcm): Pcm {
  return applyGain(pcm, TARGET_LOUDNESS_LUFS - loudnessLufs);
}

/** Encodes `pcm` at -16 LUFS with its peaks limited to `limitDbfs`. It is fastest when `pcm` is near that loudness. */
export async function masterAudio(
  pcm: Pcm,
  limitDbfs = DEFAULT_LIMIT_DBFS,
): Promise<MasteredAudio> {
  const limitedPcm = await limitAtTargetLoudness(pcm, limitDbfs);
  return {
    audio: await encodeM4a(limitedPcm),
    durationMs: Math.round(getDurationMs(pcm)),
    waveformPeaks: getWaveformPeaks(limitedPcm),
  };
}

/** Limiting lowers the loudness, so each pass corrects the gain by the previous pass's error. */
async function limitAtTargetLoudness(
  pcm: Pcm,
  limitDbfs: number,
): Promise<Pcm> {
  const limiterFilters = [
    // Oversampling exposes the peaks between samples.
    'aresample=72000',
    `alimiter=limit=${limitDbfs}dB:attack=3:release=30:level=0:latency=1`,
  ];
  let gainDb = LIMITER_LOSS_DB;
  for (let passCount = 1; ; passCount++) {
    const limited = await filterPcm(pcm, [
      `volume=${gainDb}dB`,
      ...limiterFilters,
    ]);
    const errorLu = TARGET_LOUDNESS_LUFS - limited.loudnessLufs;
    if (
      Math.abs(errorLu) <= LOUDNESS_TOLERANCE_LU ||
      passCount === MAX_PASS_COUNT
    ) {
      return limited.pcm;
    }
    gainDb += errorLu / LIMITED_LU_PER_DB;
  }
}

/** The peak of each of 64 equal intervals, relative to the highest. */
function getWaveformPeaks({ samples }: Pcm): number[] {
  const intervalLength = samples.length / WAVEFORM_PEAK_COUNT;
  const peaks = Array.from({ length: WAVEFORM_PEAK_COUNT }, (_, index) =>
    getPeak(
      samples.subarray(index * intervalLength, (index + 1) * intervalLength),
    ),
  );
  const highestPeak = Math.max(...peaks, Number.MIN_VALUE);
  return peaks.map(peak => Math.round((peak / highestPeak) * 100) / 100);
}
