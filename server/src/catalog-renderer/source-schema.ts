import { z } from 'zod';
import { soundSourceSchema } from '../catalog/catalog-files.js';
import {
  cueSchema,
  cueWordSchema,
  languageSchema,
  speakerSchema,
} from '../catalog/sound-schema.js';
import { voiceMoodIdSchema } from '../speech/voice-moods.js';
import { voiceIdSchema } from '../speech/voices.js';
import { musicSchema } from './music/music-schema.js';

const lineTextSchema = z.string().trim().min(1).max(200);

const lineSchema = z.strictObject({
  text: lineTextSchema,
  spoken: lineTextSchema.optional(),
  voice: voiceIdSchema,
  mood: voiceMoodIdSchema.default('neutral'),
  speaker: speakerSchema.nullable().default(null),
  language: languageSchema.optional(),
});
export type Line = z.output<typeof lineSchema>;

const spokenLineSchema = lineSchema.extend({
  pauseMs: z.int().min(0).max(5000).optional(),
  stopsMusic: z.boolean().default(false),
});
export type SpokenLine = z.output<typeof spokenLineSchema>;

const rapLineSchema = lineSchema.extend({
  rhythm: z
    .string()
    .regex(
      /^[x.\s]+$/,
      'Expected "x" for each word and "." for each other step',
    ),
});
export type RapLine = z.output<typeof rapLineSchema>;

const scriptSchema = z
  .strictObject({
    lines: z.array(spokenLineSchema).min(1).optional(),
    rap: z.array(rapLineSchema).min(1).optional(),
    music: musicSchema.optional(),
  })
  .refine(({ lines, rap }) => !(lines && rap), {
    path: ['rap'],
    error: 'Expected either lines or rap, not both',
  })
  .refine(({ lines, music }) => lines || music, {
    path: ['music'],
    error: 'Required in a script without lines',
  })
  .refine(
    ({ lines, rap, music }) => !music || !(lines || rap) === !!music.bars,
    {
      path: ['music', 'bars'],
      error: 'Expected in a script without lines or rap, and in no other',
    },
  );
export type Script = z.output<typeof scriptSchema>;

const recordingSchema = z.strictObject({
  file: z.string().min(1),
  cues: z.array(
    z.strictObject({
      ...cueSchema.shape,
      speaker: lineSchema.shape.speaker,
      words: z.array(z.strictObject(cueWordSchema.shape)).optional(),
    }),
  ),
  isAi: z.boolean().default(false),
});
export type Recording = z.output<typeof recordingSchema>;

/** The content of `sounds/<id>.yaml`, with its script or recording validated. */
export const renderableSourceSchema = soundSourceSchema
  .extend({
    script: scriptSchema.optional(),
    recording: recordingSchema.optional(),
  })
  .refine(({ script, recording }) => !script !== !recording, {
    path: ['script'],
    error: 'Expected exactly one of script and recording',
  });
