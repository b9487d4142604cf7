import type { Pcm } from '../audio/pcm.js';
import { fadeOutAt } from './mix-music.js';
import { CATALOG_SAMPLE_RATE } from './mixdown.js';
import type { Music } from './music/music-schema.js';
import { renderMusic } from './music/render-music.js';
import { getStepMs, STEPS_PER_BAR } from './music/step-pattern.js';

const FINAL_CHORD_MS = 1000;

/** Plays `barCount` bars, then the final chord. */
export async function renderBeat(music: Music, barCount: number): Promise<Pcm> {
  return fadeOutAt(
    await renderMusic(music, { barCount, isBeat: true }, CATALOG_SAMPLE_RATE),
    getStepMs(music, barCount * STEPS_PER_BAR) + FINAL_CHORD_MS,
  );
}
