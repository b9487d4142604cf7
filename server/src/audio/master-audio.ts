import { WAVEFORM_PEAK_COUNT } from '../catalog/sound-schema.js';
import { applyGain, getDurationMs, getPeak, type Pcm } from './pcm.js';
import { encodeM4a, filterPcm, type MeasuredPcm } from './process-audio.js';

export const TARGET_LOUDNESS_LUFS = -16;
const LOUDNESS_TOLERANCE_LU = 0.4;
const MAX_PASS_COUNT = 5;
/** -3.5 dBFS, which leaves 2 dB for the peaks that AAC encoding adds. */
const LIMITER = 'alimiter=limit=0.668:attack=3:release=30:level=0:latency=1';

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

/** Encodes `pcm` at -16 LUFS with peaks below -1.5 dBFS. It is fastest when `pcm` is near that loudness. */
export async function masterAudio(pcm: Pcm): Promise<MasteredAudio> {
  const limitedPcm = await limitAtTargetLoudness(pcm);
  return {
    audio: await encodeM4a(limitedPcm),
    durationMs: Math.round(getDurationMs(pcm)),
    waveformPeaks: getWaveformPeaks(limitedPcm),
  };
}

/** Limiting lowers the loudness, so each pass corrects the gain by the previous pass's error. */
async function limitAtTargetLoudness(pcm: Pcm): Promise<Pcm> {
  let gainDb = 0;
  for (let passCount = 1; ; passCount++) {
    const limited = await filterPcm(pcm, [`volume=${gainDb}dB`, LIMITER]);
    const errorLu = TARGET_LOUDNESS_LUFS - limited.loudnessLufs;
    if (
      Math.abs(errorLu) <= LOUDNESS_TOLERANCE_LU ||
      passCount === MAX_PASS_COUNT
    ) {
      return limited.pcm;
    }
    gainDb += errorLu;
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
