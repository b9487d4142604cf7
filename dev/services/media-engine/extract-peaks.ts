import type {
  DecodedWaveform,
  MediaJobOptions,
  WaveformPlan,
} from '../../../src/services/media-engine';
import { decodeAudio } from './render-audio';

export async function extractWaveformPeaks(
  { inputPath, peakIntervalMs }: WaveformPlan,
  { signal, onProgress }: MediaJobOptions = {},
): Promise<DecodedWaveform> {
  const audio = await decodeAudio(inputPath);
  signal?.throwIfAborted();
  const framesPerPeak = (audio.sampleRate * peakIntervalMs) / 1000;
  const peaks = new Float32Array(Math.ceil(audio.length / framesPerPeak));
  for (let channel = 0; channel < audio.numberOfChannels; channel++) {
    const samples = audio.getChannelData(channel);
    for (let frame = 0; frame < samples.length; frame++) {
      const index = Math.floor(frame / framesPerPeak);
      peaks[index] = Math.max(peaks[index], Math.abs(samples[frame]));
    }
  }
  onProgress?.(1);
  return {
    durationMs: 1000 * audio.duration,
    peaks: Array.from(peaks, peak => Math.min(peak, 1)),
  };
}
