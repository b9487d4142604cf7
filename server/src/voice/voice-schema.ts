import { z } from 'zod';
import {
  cueSchema,
  languageSchema,
  speakerSchema,
  waveformPeaksSchema,
} from '../catalog/sound-schema.js';
import { apiErrorSchema } from '../http/api-error.js';
import { quotaSchema } from '../quota/quota-schema.js';
import { voiceMoodIdSchema } from '../speech/voice-moods.js';
import { voiceIdSchema } from '../speech/voices.js';

/** Lengths are in code points, as zod and JSON Schema count them. */
const MAX_LINE_LENGTH = 200;
const MAX_DIALOGUE_LENGTH = 600;

const namedVoiceIdSchema = voiceIdSchema.meta({ id: 'VoiceId' });
const namedMoodIdSchema = voiceMoodIdSchema.meta({ id: 'VoiceMoodId' });
const lineTextSchema = z
  .string()
  .max(
    MAX_LINE_LENGTH,
    `Too long: the limit is ${MAX_LINE_LENGTH} code points`,
  );
const languageHintSchema = languageSchema
  .optional()
  .describe(
    'The language of Latin letters and digits. Other scripts override it. Defaults to English.',
  );

export const lineRequestSchema = z
  .object({
    text: lineTextSchema,
    voiceId: namedVoiceIdSchema,
    moodId: namedMoodIdSchema,
    language: languageHintSchema,
  })
  .meta({ id: 'VoiceLineRequest' });

const dialogueTurnSchema = z
  .object({
    speaker: speakerSchema,
    text: lineTextSchema,
    moodId: namedMoodIdSchema,
  })
  .meta({ id: 'DialogueTurn' });

export const dialogueRequestSchema = z
  .object({
    turns: z
      .array(dialogueTurnSchema)
      .min(2)
      .max(8)
      .refine(
        turns =>
          turns.flatMap(turn => [...turn.text]).length <= MAX_DIALOGUE_LENGTH,
        `Too long: the limit is ${MAX_DIALOGUE_LENGTH} code points in all`,
      )
      .describe(`At most ${MAX_DIALOGUE_LENGTH} code points of text in all.`),
    voices: z.object({ A: namedVoiceIdSchema, B: namedVoiceIdSchema }),
    language: languageHintSchema,
  })
  .meta({ id: 'VoiceDialogueRequest' });

export const generationHeadersSchema = z.object({
  'Idempotency-Key': z
    .string()
    .min(1)
    .max(255)
    .optional()
    .describe(
      'For 24 hours, a repeat of a charged request with the same key costs nothing.',
    ),
});

export const generatedSoundSchema = z
  .object({
    audioBase64: z.string().describe('An M4A file.'),
    durationMs: z.int().positive(),
    transcript: z.array(cueSchema).describe('One cue per turn, with words.'),
    waveformPeaks: waveformPeaksSchema,
    quota: quotaSchema,
  })
  .meta({ id: 'GeneratedSound' });
export type GeneratedSound = z.infer<typeof generatedSoundSchema>;

export const nothingToSayErrorSchema = z
  .object({
    code: z.literal('nothing_to_say'),
    message: apiErrorSchema.shape.message,
    turnIndex: z.int().nonnegative().describe('0 for a line.'),
  })
  .meta({ id: 'NothingToSayError' });
