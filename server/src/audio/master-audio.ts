import { WAVEFORM_PEAK_COUNT } from '../catalog/sound-schema.js';
import {
  applyGain,
  getDurationMs,
  getPeak,
  mixPcm,
  slicePcm,
  type Pcm,
} from './pcm.js';
import {
  encodeM4a,
  filterPcm,
  SILENCE_LUFS,
  type MeasuredPcm,
} from './process-audio.js';

const TARGET_LOUDNESS_LUFS = -16;
const LOUDNESS_TOLERANCE_LU = 0.5;
const MAX_PASS_COUNT = 6;
/** Leaves room for the peaks that AAC encoding adds to speech. */
export const DEFAULT_LIMIT_DBFS = -3.2;
/** Typical for speech: the loudness that the limiter removes, and the LU that a further dB of gain adds. */
const LIMITER_LOSS_DB = 0.4;
const LIMITED_LU_PER_DB = 0.75;
/** Longer audio gets its first gain from an excerpt, which saves passes over the whole. */
const MIN_EXCERPTED_DURATION_MS = 45_000;
const EXCERPT_SECOND_COUNT = 10;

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
  const firstGainDb =
    getDurationMs(pcm) < MIN_EXCERPTED_DURATION_MS
      ? LIMITER_LOSS_DB
      : await estimateGainDb(pcm, limitDbfs);
  const { limitedPcm } = await limitAtTargetLoudness(
    pcm,
    limitDbfs,
    firstGainDb,
  );
  return {
    audio: await encodeM4a(limitedPcm),
    durationMs: Math.round(getDurationMs(pcm)),
    waveformPeaks: getWaveformPeaks(limitedPcm),
  };
}

/** Finds the gain that offsets the limiter's loss on evenly spaced seconds of `pcm`. */
async function estimateGainDb(pcm: Pcm, limitDbfs: number): Promise<number> {
  const intervalMs = getDurationMs(pcm) / EXCERPT_SECOND_COUNT;
  const clips = Array.from({ length: EXCERPT_SECOND_COUNT }, (_, index) => {
    const positionMs = (index + 0.5) * intervalMs;
    return {
      pcm: slicePcm(pcm, positionMs, positionMs + 1000),
      startMs: index * 1000,
    };
  });
  const excerpt = await filterPcm(
    mixPcm(clips, EXCERPT_SECOND_COUNT * 1000, pcm.sampleRate),
    [],
  );
  if (excerpt.loudnessLufs <= SILENCE_LUFS) {
    return LIMITER_LOSS_DB;
  }
  const { nextGainDb } = await limitAtTargetLoudness(
    normalizeLoudness(excerpt),
    limitDbfs,
    LIMITER_LOSS_DB,
  );
  return nextGainDb;
}

/** Limiting lowers the loudness, so each pass corrects the gain by the previous pass's error. */
async function limitAtTargetLoudness(
  pcm: Pcm,
  limitDbfs: number,
  firstGainDb: number,
): Promise<{ limitedPcm: Pcm; nextGainDb: number }> {
  const limiterFilters = [
    // Oversampling exposes the peaks between samples.
    'aresample=72000',
    `alimiter=limit=${limitDbfs}dB:attack=3:release=30:level=0:latency=1`,
  ];
  let gainDb = firstGainDb;
  for (let passCount = 1; ; passCount++) {
    const limited = await filterPcm(pcm, [
      `volume=${gainDb}dB`,
      ...limiterFilters,
    ]);
    const errorLu = TARGET_LOUDNESS_LUFS - limited.loudnessLufs;
    gainDb += errorLu / LIMITED_LU_PER_DB;
    if (
      Math.abs(errorLu) <= LOUDNESS_TOLERANCE_LU ||
      passCount === MAX_PASS_COUNT
    ) {
      return { limitedPcm: limited.pcm, nextGainDb: gainDb };
    }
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
