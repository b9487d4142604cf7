import type { DrumName, KitName } from './general-midi.js';

export interface Part {
  /** A General MIDI instrument name. */
  instrument: string;
  /** A step pattern: a digit is an interval above the chord's root (1, 3, 5, 8), and `x` the whole chord. */
  pattern: string;
  /** From 0 to 1. */
  velocity: number;
}

export interface MusicStyle {
  kit: KitName;
  swing: number;
  hasSeventhChords: boolean;
  /** Step patterns: `X` is an accent, `x` a normal hit and `o` a soft one. */
  drums: Partial<Record<DrumName, string>>;
  bass: Part;
  harmony: Part[];
}
