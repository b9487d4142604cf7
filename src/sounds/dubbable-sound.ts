import * as v from 'valibot';
import type { Cue } from '../api/types';

const timedTextEntries = {
  startMs: v.number(),
  endMs: v.number(),
  text: v.string(),
};

export const transcriptSchema: v.GenericSchema<Cue[]> = v.array(
  v.object({
    ...timedTextEntries,
    speaker: v.nullable(v.picklist(['A', 'B'])),
    words: v.optional(v.array(v.object(timedTextEntries))),
  }),
);

export const soundRefSchema = v.object({
  type: v.picklist(['library', 'user']),
  id: v.string(),
});

export type SoundRef = v.InferOutput<typeof soundRefSchema>;

/** What recording and composing need from a sound, wherever it came from. */
export interface DubbableSound {
  ref: SoundRef;
  title: string;
  durationMs: number;
  transcript: Cue[];
  waveformPeaks: number[];
  isAi: boolean;
  audioPath: string;
}

/** `ready` means that the file at `audioPath` is complete. */
export type AudioStatus = 'downloading' | 'ready' | 'offline' | 'failed';
