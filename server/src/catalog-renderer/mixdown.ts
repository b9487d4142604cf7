import type { Pcm } from '../audio/pcm.js';
import type { Cue } from '../catalog/sound-schema.js';

export const CATALOG_SAMPLE_RATE = 44100;

/** A sound before mastering, near the target loudness. */
export interface Mixdown {
  pcm: Pcm;
  transcript: Cue[];
}
