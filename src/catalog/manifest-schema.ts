import * as v from 'valibot';
import type { Manifest, Sound, SoundCategory, SoundMood } from '../api/types';
import { LANGUAGES } from '../i18n/languages';
import { transcriptSchema } from '../sounds/dubbable-sound';

export const SOUND_MOODS: SoundMood[] = [
  'dramatic',
  'funny',
  'hype',
  'sassy',
  'chill',
  'sweet',
];
const SOUND_CATEGORIES: SoundCategory[] = [
  'line',
  'comedy',
  'reaction',
  'duet',
  'rap',
  'party',
  'greeting',
];

const soundSchema: v.GenericSchema<Sound> = v.object({
  id: v.string(),
  title: v.object(v.entriesFromList(LANGUAGES, v.string())),
  mood: v.picklist(SOUND_MOODS),
  category: v.picklist(SOUND_CATEGORIES),
  durationMs: v.number(),
  audioUrl: v.string(),
  transcript: transcriptSchema,
  waveformPeaks: v.array(v.number()),
  isFree: v.boolean(),
  language: v.nullable(v.picklist(LANGUAGES)),
  isAi: v.boolean(),
  version: v.number(),
});

export const manifestSchema: v.GenericSchema<Manifest> = v.object({
  version: v.string(),
  sounds: v.array(soundSchema),
  schedule: v.array(v.object({ date: v.string(), soundId: v.string() })),
});
