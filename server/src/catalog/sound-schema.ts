import { z } from 'zod';

export const WAVEFORM_PEAK_COUNT = 64;

export const languageSchema = z.enum([
  'en',
  'fr',
  'es',
  'de',
  'pt',
  'ja',
  'ko',
  'ar',
  'hi',
  'id',
  'tr',
]);
export type Language = z.infer<typeof languageSchema>;

export const soundMoodSchema = z.enum([
  'dramatic',
  'funny',
  'hype',
  'sassy',
  'chill',
  'sweet',
]);
export type SoundMood = z.infer<typeof soundMoodSchema>;

export const soundCategorySchema = z.enum([
  'line',
  'comedy',
  'reaction',
  'duet',
  'rap',
  'party',
  'greeting',
]);
export type SoundCategory = z.infer<typeof soundCategorySchema>;

export const speakerSchema = z.enum(['A', 'B']);
export type Speaker = z.infer<typeof speakerSchema>;

/** Phones use the id in file names, so its alphabet is restricted. */
export const soundIdSchema = z
  .string()
  .max(64)
  .regex(
    /^[a-z0-9]+(-[a-z0-9]+)*$/,
    'Expected lowercase letters and digits, separated by single hyphens',
  );

const positionMsSchema = z.int().nonnegative();

export const cueWordSchema = z
  .object({
    startMs: positionMsSchema,
    endMs: positionMsSchema,
    text: z.string().min(1),
  })
  .meta({ id: 'CueWord' });
export type CueWord = z.infer<typeof cueWordSchema>;

export const cueSchema = z
  .object({
    startMs: positionMsSchema,
    endMs: positionMsSchema,
    text: z.string().min(1),
    speaker: speakerSchema.nullable(),
    words: z
      .array(cueWordSchema)
      .optional()
      .describe("Timed words whose texts concatenate to the cue's text."),
  })
  .meta({ id: 'Cue' });
export type Cue = z.infer<typeof cueSchema>;

export const waveformPeaksSchema = z
  .array(z.number().min(0).max(1))
  .length(WAVEFORM_PEAK_COUNT);

const localizedTitleSchema = z.string().trim().min(1).max(80);

const soundTitleSchema = z.strictObject({
  en: localizedTitleSchema,
  fr: localizedTitleSchema,
  es: localizedTitleSchema,
  de: localizedTitleSchema,
  pt: localizedTitleSchema,
  ja: localizedTitleSchema,
  ko: localizedTitleSchema,
  ar: localizedTitleSchema,
  hi: localizedTitleSchema,
  id: localizedTitleSchema,
  tr: localizedTitleSchema,
} satisfies Record<Language, z.ZodString>);

export const soundSchema = z
  .object({
    id: soundIdSchema,
    title: soundTitleSchema,
    mood: soundMoodSchema,
    category: soundCategorySchema,
    durationMs: z.int().positive(),
    audioUrl: z
      .string()
      .describe("A signed URL, relative to the API's address."),
    transcript: z.array(cueSchema),
    waveformPeaks: waveformPeaksSchema,
    isFree: z.boolean(),
    language: languageSchema
      .nullable()
      .describe('The sound is free to users of this interface language.'),
    isAi: z.boolean(),
    version: z
      .int()
      .nonnegative()
      .describe('Changes whenever the audio does. Versions have no order.'),
  })
  .meta({ id: 'Sound' });
export type Sound = z.infer<typeof soundSchema>;

/** The content of `catalog/rendered/<id>.json`. */
export const renderedSoundSchema = soundSchema.pick({
  durationMs: true,
  transcript: true,
  waveformPeaks: true,
  isAi: true,
});
export type RenderedSound = z.infer<typeof renderedSoundSchema>;

const dailyFeatureSchema = z
  .object({
    date: z.iso.date().describe('A UTC date.'),
    soundId: soundIdSchema,
  })
  .meta({ id: 'DailyFeature' });
export type DailyFeature = z.infer<typeof dailyFeatureSchema>;

export const manifestSchema = z
  .object({
    version: z
      .string()
      .describe('Changes whenever the sounds or the schedule do.'),
    sounds: z.array(soundSchema),
    schedule: z.array(dailyFeatureSchema),
  })
  .meta({ id: 'Manifest' });
export type Manifest = z.infer<typeof manifestSchema>;
