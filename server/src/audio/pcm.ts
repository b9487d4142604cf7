/** Mono audio with samples from -1 to 1. */
export interface Pcm {
  samples: Float32Array;
  sampleRate: number;
}

export interface PcmClip {
  pcm: Pcm;
  startMs: number;
}

export function getDurationMs(pcm: Pcm): number {
  return (pcm.samples.length / pcm.sampleRate) * 1000;
}

function toSampleIndex(positionMs: number, sampleRate: number): number {
  return Math.round((positionMs / 1000) * sampleRate);
}

export function createPcmFromInt16(
  chunks: Int16Array[],
  sampleRate: number,
): Pcm {
  const samples = new Float32Array(
    chunks.reduce((sampleCount, chunk) => sampleCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return { samples: scaleInPlace(samples, 1 / 32768), sampleRate };
}

export function slicePcm(pcm: Pcm, startMs: number, endMs: number): Pcm {
  const samples = pcm.samples.subarray(
    toSampleIndex(startMs, pcm.sampleRate),
    toSampleIndex(endMs, pcm.sampleRate),
  );
  return { ...pcm, samples };
}

export function applyGain(pcm: Pcm, gainDb: number): Pcm {
  const gain = 10 ** (gainDb / 20);
  return { ...pcm, samples: scaleInPlace(pcm.samples.slice(), gain) };
}

/** An indexed loop is several times faster than `map` on a typed array. */
function scaleInPlace(samples: Float32Array, gain: number): Float32Array {
  for (let index = 0; index < samples.length; index++) {
    samples[index]! *= gain;
  }
  return samples;
}

/** Multiplies each sample by the linear gain that `getGain` returns for its position. */
export function applyEnvelope(
  pcm: Pcm,
  getGain: (positionMs: number) => number,
): Pcm {
  const samples = pcm.samples.map(
    (sample, index) => sample * getGain((index / pcm.sampleRate) * 1000),
  );
  return { ...pcm, samples };
}

/** Sums `clips`, which are all at `sampleRate`. Samples outside 0 to `durationMs` are dropped. */
export function mixPcm(
  clips: PcmClip[],
  durationMs: number,
  sampleRate: number,
): Pcm {
  const samples = new Float32Array(toSampleIndex(durationMs, sampleRate));
  for (const { pcm, startMs } of clips) {
    const offset = toSampleIndex(startMs, sampleRate);
    const endIndex = Math.min(samples.length, offset + pcm.samples.length);
    for (let index = Math.max(0, offset); index < endIndex; index++) {
      samples[index]! += pcm.samples[index - offset]!;
    }
  }
  return { samples, sampleRate };
}

/** An indexed loop is several times faster than `reduce` on a typed array. */
export function getPeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]!));
  }
  return peak;
}
