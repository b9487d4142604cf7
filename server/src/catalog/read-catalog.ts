import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { computeSha256 } from '../compute-sha256.js';
import { OperatorError } from '../operator-error.js';
import {
  getSoundPaths,
  listSoundIds,
  soundSourceSchema,
} from './catalog-files.js';
import type { SoundRow } from './catalog-tables.js';
import { checkTranscript } from './check-transcript.js';
import { readAudioFile } from './read-audio-file.js';
import { readYamlFile } from './read-yaml-file.js';
import { renderedSoundSchema, type DailyFeature } from './sound-schema.js';

export interface CatalogSound {
  row: SoundRow;
  audio: Buffer<ArrayBuffer>;
}

export interface Catalog {
  sounds: CatalogSound[];
  schedule: DailyFeature[];
}

const MAX_DURATION_MS = 10 * 60 * 1000;

const checkedRenderedSoundSchema = renderedSoundSchema
  .extend({ durationMs: z.int().positive().max(MAX_DURATION_MS) })
  .superRefine(checkTranscript);

/** Reads and validates a catalog. Throws an OperatorError that lists every invalid sound. */
export async function readCatalog(catalogDirectory: string): Promise<Catalog> {
  const sounds = await readSounds(catalogDirectory);
  const soundIds = new Set(sounds.map(sound => sound.row.id));
  return { sounds, schedule: await readSchedule(catalogDirectory, soundIds) };
}

export async function readSounds(
  catalogDirectory: string,
): Promise<CatalogSound[]> {
  const sounds: CatalogSound[] = [];
  const problems: string[] = [];
  for (const soundId of await listSoundIds(catalogDirectory)) {
    try {
      sounds.push(await readSound(catalogDirectory, soundId));
    } catch (error) {
      if (!(error instanceof OperatorError)) {
        throw error;
      }
      problems.push(error.message);
    }
  }
  problems.push(...findDuplicateLanguages(catalogDirectory, sounds));
  if (problems.length > 0) {
    throw new OperatorError(problems.join('\n'));
  }
  return sounds;
}

async function readSound(
  catalogDirectory: string,
  id: string,
): Promise<CatalogSound> {
  const paths = getSoundPaths(catalogDirectory, id);
  const { title, mood, category, isFree, language } = await readYamlFile(
    paths.source,
    soundSourceSchema,
  );
  if (!existsSync(paths.rendered)) {
    throw new OperatorError(
      `${paths.source}: Not rendered. Run "npm run catalog:render -- ${id}"`,
    );
  }
  const rendered = await readYamlFile(
    paths.rendered,
    checkedRenderedSoundSchema,
  );
  const audio = await readAudioFile(paths.audio);
  const audioHash = computeSha256(audio);
  return {
    row: {
      id,
      title,
      mood,
      category,
      isFree,
      language,
      ...rendered,
      audioHash,
    },
    audio,
  };
}

/** `language` makes a sound free to that language's users, so only one sound may have each. */
function findDuplicateLanguages(
  catalogDirectory: string,
  sounds: CatalogSound[],
): string[] {
  const rows = sounds.map(sound => sound.row).filter(row => row.language);
  return rows.flatMap(row => {
    const firstRow = rows.find(other => other.language === row.language);
    const path = getSoundPaths(catalogDirectory, row.id).source;
    return firstRow && firstRow !== row
      ? [
          `${path}: language: "${row.language}" is already set on ${firstRow.id}`,
        ]
      : [];
  });
}

/** `schedule.yaml` maps UTC dates to sound ids, and may be empty. */
async function readSchedule(
  catalogDirectory: string,
  soundIds: Set<string>,
): Promise<DailyFeature[]> {
  const knownSoundIdSchema = z.string().refine(id => soundIds.has(id), {
    error: issue => `No sound has the id "${issue.input}"`,
  });
  const scheduleSchema = z.record(z.iso.date(), knownSoundIdSchema, {
    error:
      'Expected entries of the form "YYYY-MM-DD: <sound id>" with valid dates',
  });
  const soundIdsByDate = await readYamlFile(
    join(catalogDirectory, 'schedule.yaml'),
    scheduleSchema.nullable(),
  );
  return Object.entries(soundIdsByDate ?? {}).map(([date, soundId]) => ({
    date,
    soundId,
  }));
}
