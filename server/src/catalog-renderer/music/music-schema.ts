import { z } from 'zod';
import { BEAT_STYLES } from './beat-styles.js';
import { BED_STYLES } from './bed-styles.js';
import { INSTRUMENT_NAMES, KIT_PROGRAMS } from './general-midi.js';
import type { MusicStyle } from './music-style.js';
import { KEY_PATTERN, MODE_NAMES } from './scale.js';
import { countSteps, STEPS_PER_BAR } from './step-pattern.js';

const MUSIC_STYLES: Record<
  keyof typeof BEAT_STYLES | keyof typeof BED_STYLES,
  MusicStyle
> = { ...BEAT_STYLES, ...BED_STYLES };

function createKeySchema<Key extends string>(
  record: Record<Key, unknown>,
): z.ZodEnum<{ [Name in Key]: Name }> {
  return z.enum(Object.keys(record) as Key[]);
}

const leadSchema = z.strictObject({
  instrument: z.enum(INSTRUMENT_NAMES),
  melody: z
    .string()
    .regex(
      /^[\s.]*[1-9][1-9\s.-]*$/,
      'Expected scale degrees 1 to 9, "-" and "."',
    )
    .refine(melody => countSteps(melody) % STEPS_PER_BAR === 0, {
      error: issue =>
        `Expected a multiple of ${STEPS_PER_BAR} steps, received ${countSteps(
          String(issue.input),
        )}`,
    }),
});

export const musicSchema = z
  .strictObject({
    style: createKeySchema(MUSIC_STYLES),
    tempo: z.number().min(60).max(180),
    key: z
      .string()
      .regex(
        KEY_PATTERN,
        `Expected a tonic such as "F#", a space, and one of: ${MODE_NAMES.join(
          ', ',
        )}`,
      ),
    chords: z.array(z.int().min(1).max(7)).min(1),
    kit: createKeySchema(KIT_PROGRAMS).optional(),
    lead: leadSchema.optional(),
    bars: z.int().min(1).max(32).optional(),
    breaks: z.array(z.int().min(1)).default([]),
    levelDb: z.number().min(-30).max(0).optional(),
  })
  .transform(({ style, kit, ...music }) => ({
    ...MUSIC_STYLES[style],
    ...music,
    kit: kit ?? MUSIC_STYLES[style].kit,
  }));
export type Music = z.output<typeof musicSchema>;
