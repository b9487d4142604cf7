import { getPeak, slicePcm, type Pcm } from '../../src/audio/pcm.js';
import { decodeAudio } from '../../src/audio/process-audio.js';

const SAMPLE_RATE = 48000;
/** Every fourth sample is enough to find a pitch. */
const PITCH_STRIDE = 4;

export async function measureAudio(file: Uint8Array) {
  const { pcm, loudnessLufs } = await decodeAudio(file, SAMPLE_RATE);
  return { pcm, loudnessLufs, peakDbfs: 20 * Math.log10(getPeak(pcm.samples)) };
}

export function createTone(
  frequencyHz: number,
  amplitude: number,
  durationMs: number,
): Pcm {
  const samples = Float32Array.from(
    { length: (durationMs * SAMPLE_RATE) / 1000 },
    (_, index) =>
      amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  return { samples, sampleRate: SAMPLE_RATE };
}

export function getLevelDbfs(pcm: Pcm, startMs: number, endMs: number) {
  const { samples } = slicePcm(pcm, startMs, endMs);
  return 10 * Math.log10(correlate(samples, samples) / samples.length);
}

/** Returns the first position from `fromMs` whose amplitude exceeds -40 dBFS. */
export function findOnsetMs(pcm: Pcm, fromMs: number) {
  const { samples } = slicePcm(pcm, fromMs, Infinity);
  const index = samples.findIndex(sample => Math.abs(sample) > 0.01);
  return fromMs + (index / pcm.sampleRate) * 1000;
}

/** Returns the sorted pitches of the voiced 40 ms frames, by autocorrelation. */
export function listPitchesHz({ samples, sampleRate }: Pcm) {
  const frameLength = sampleRate / 25;
  const pitchesHz = [];
  for (
    let start = 0;
    start + 2 * frameLength < samples.length;
    start += frameLength
  ) {
    const frame = samples.subarray(start, start + frameLength);
    const energy = correlate(frame, frame, PITCH_STRIDE);
    if ((energy * PITCH_STRIDE) / frameLength <= 0.002) {
      continue;
    }
    let best = { lag: 0, score: 0.7 };
    for (let lag = sampleRate / 480; lag < sampleRate / 60; lag += 2) {
      const shifted = samples.subarray(start + lag, start + lag + frameLength);
      const similarity =
        correlate(frame, shifted, PITCH_STRIDE) /
        Math.sqrt(energy * correlate(shifted, shifted, PITCH_STRIDE));
      // The penalty prefers a period to its multiples.
      const score = similarity - (10 * lag) / sampleRate;
      best = score > best.score ? { lag, score } : best;
    }
    if (best.lag > 0) {
      pitchesHz.push(sampleRate / best.lag);
    }
  }
  return pitchesHz.sort((first, second) => first - second);
}

function correlate(first: Float32Array, second: Float32Array, stride = 1) {
  let sum = 0;
  for (let index = 0; index < first.length; index += stride) {
    sum += first[index]! * second[index]!;
  }
  return sum;
}
