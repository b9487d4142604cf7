import { describe, expect, it } from 'vitest';
import { mixPcm } from '../../src/audio/pcm.js';
import { mixMusicUnderVoice } from '../../src/catalog-renderer/mix-music.js';
import { renderRapVoice } from '../../src/catalog-renderer/render-rap.js';
import {
  createTone,
  findOnsetMs,
  getLevelDbfs,
} from '../audio/measure-audio.js';

/** At 120 beats per minute, a step lasts 125 ms and the intro bar 2,000 ms. */
function rapLine(text: string, rhythm: string, swing = 0) {
  return renderRapVoice(
    [{ text, rhythm, voice: 'hype', mood: 'neutral', speaker: null }],
    { tempo: 120, swing },
  );
}

describe('rap', () => {
  it('sounds a word that starts with a vowel within 25 ms of its step', async () => {
    const { pcm } = await rapLine('Up, on, in!', 'x... ..x. .... x...');

    const errorsMs = [2000, 2750, 3500].map(stepMs =>
      Math.abs(findOnsetMs(pcm, stepMs - 100) - stepMs),
    );
    expect(Math.max(...errorsMs)).toBeLessThan(25);
  });

  it('starts consonants before the step', async () => {
    const { transcript } = await rapLine('Stop', 'x...');

    expect(transcript[0]!.startMs).toBeLessThan(1950);
  });

  it('delays an odd step by the swing', async () => {
    const { transcript } = await rapLine('Up', '.x..', 0.2);

    expect(transcript[0]!.startMs).toBe(2150);
  });

  it('shortens a long word to end where the next one starts', async () => {
    const { transcript } = await rapLine('Amazing art', 'x..x ....');

    expect(transcript[0]!.words).toMatchObject([
      { endMs: 2375 },
      { startMs: 2375 },
    ]);
  });

  it('refuses a rhythm with the wrong number of words', async () => {
    await expect(rapLine('One two', 'x...')).rejects.toThrow(
      'script.rap[0].rhythm: Expected one "x" for each of 2 words (One / two), received 1',
    );
  });

  it('refuses a word that cannot fit its steps', async () => {
    await expect(rapLine('Unbelievable art', 'xx..')).rejects.toThrow(
      'script.rap[0].rhythm: Expected more steps for "Unbelievable"',
    );
  });
});

describe('music under a voice', () => {
  it('is ducked by 5 dB during a cue', () => {
    const voice = {
      pcm: mixPcm([], 2000, 48000),
      transcript: [{ startMs: 1000, endMs: 1500, text: 'Hi', speaker: null }],
    };

    const { pcm } = mixMusicUnderVoice(voice, createTone(1000, 0.5, 2000), 0);

    expect(
      getLevelDbfs(pcm, 1000, 1500) - getLevelDbfs(pcm, 0, 500),
    ).toBeCloseTo(-5);
  });
});
