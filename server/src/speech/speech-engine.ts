import type { Pcm } from '../audio/pcm.js';
import type { Language } from '../catalog/sound-schema.js';
import type { Voice } from './voices.js';

export interface Phone {
  name: string;
  startMs: number;
  endMs: number;
  isVowel: boolean;
}

export interface Utterance {
  pcm: Pcm;
  /** The phones in `pcm`, without pauses. */
  phones: Phone[];
  /** For each requested word, the names of its phones when it is spoken alone. */
  phoneNamesByWord: string[][];
}

/** Speaks `words` as one utterance. The caller applies `voice.formantRatio` and `voice.filters`. */
export type SpeechEngine = (
  words: string[],
  voice: Voice,
  language: Language,
) => Promise<Utterance>;
