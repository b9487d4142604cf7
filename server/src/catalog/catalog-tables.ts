import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  date,
  integer,
  json,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import type {
  Cue,
  Language,
  Sound,
  SoundCategory,
  SoundMood,
} from './sound-schema.js';

const bytea = customType<{ data: Buffer<ArrayBuffer> }>({
  dataType: () => 'bytea',
});

/** At most one row, which identifies the live catalog. */
export const catalogVersion = pgTable(
  'catalog_version',
  {
    id: integer('id').primaryKey().default(1),
    version: text('version').notNull(),
  },
  table => [check('catalog_version_single_row', sql`${table.id} = 1`)],
);

export const audioFiles = pgTable('audio_files', {
  /** SHA-256 of `content`. */
  hash: text('hash').primaryKey(),
  content: bytea('content').notNull(),
  /** When the last sound stopped using the file; null while one does. */
  unreferencedAt: timestamp('unreferenced_at', { withTimezone: true }),
});

export const sounds = pgTable('sounds', {
  id: text('id').primaryKey(),
  title: json('title').$type<Sound['title']>().notNull(),
  mood: text('mood').$type<SoundMood>().notNull(),
  category: text('category').$type<SoundCategory>().notNull(),
  durationMs: integer('duration_ms').notNull(),
  transcript: json('transcript').$type<Cue[]>().notNull(),
  waveformPeaks: json('waveform_peaks').$type<number[]>().notNull(),
  isFree: boolean('is_free').notNull(),
  language: text('language').$type<Language>(),
  isAi: boolean('is_ai').notNull(),
  audioHash: text('audio_hash')
    .notNull()
    .references(() => audioFiles.hash),
});
export type SoundRow = typeof sounds.$inferSelect;

export const dailyFeatures = pgTable('daily_features', {
  date: date('date').primaryKey(),
  soundId: text('sound_id')
    .notNull()
    .references(() => sounds.id),
});
