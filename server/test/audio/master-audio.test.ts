import { describe, expect, it } from 'vitest';
import { masterAudio } from '../../src/audio/master-audio.js';
import { mixPcm } from '../../src/audio/pcm.js';
import { createTone, findOnsetMs, measureAudio } from './measure-audio.js';

function createToneAt(startMs: number, amplitude: number) {
  return mixPcm(
    [{ pcm: createTone(1000, amplitude, 1000), startMs }],
    2000,
    48000,
  );
}

describe('masterAudio', () => {
  it.each([0.01, 2])(
    'brings a tone of amplitude %d to -16 LUFS',
    async amplitude => {
      const { audio } = await masterAudio(createTone(1000, amplitude, 2000));

      expect((await measureAudio(audio)).loudnessLufs).toBeCloseTo(-16, 0);
    },
  );

  it('limits a spike to below -1.5 dBFS', async () => {
    const spike = { pcm: createTone(1000, 1.5, 5), startMs: 700 };
    const tone = { pcm: createTone(1000, 0.2, 2000), startMs: 0 };

    const { audio } = await masterAudio(mixPcm([tone, spike], 2000, 48000));

    expect((await measureAudio(audio)).peakDbfs).toBeLessThan(-1.5);
  });

  it('limits a peak that lies between samples', async () => {
    // A tone at a quarter of the sample rate, sampled 45 degrees from its peaks.
    const samples = Float32Array.from({ length: 48000 }, (_, index) => {
      const amplitude = index > 12000 && index < 12240 ? 1.5 : 0.15;
      return amplitude * Math.sin(((2 * index + 1) * Math.PI) / 4);
    });

    const { audio } = await masterAudio({ samples, sampleRate: 24000 });

    expect((await measureAudio(audio)).peakDbfs).toBeLessThan(-1.5);
  });

  it('does not delay the audio', async () => {
    const { audio } = await masterAudio(createToneAt(500, 0.2));

    const { pcm } = await measureAudio(audio);
    expect(Math.abs(findOnsetMs(pcm, 0) - 500)).toBeLessThan(2);
  });

  it('returns 64 waveform peaks that follow the audio', async () => {
    const { waveformPeaks } = await masterAudio(createToneAt(1000, 0.2));

    expect(waveformPeaks).toEqual([...Array(32).fill(0), ...Array(32).fill(1)]);
  });
});
