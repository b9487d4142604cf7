import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { OperatorError } from '../operator-error.js';
import { languageSchema, soundIdSchema, soundSchema } from './sound-schema.js';

export const DEFAULT_CATALOG_DIRECTORY = fileURLToPath(
  new URL('../../catalog', import.meta.url),
);

/** The content of `sounds/<id>.yaml`. Only the renderer reads `script` and `recording`. */
export const soundSourceSchema = z.strictObject({
  ...soundSchema.pick({ title: true, mood: true, category: true, isFree: true })
    .shape,
  language: languageSchema.nullable().default(null),
  script: z.unknown().optional(),
  recording: z.unknown().optional(),
});

export interface SoundPaths {
  source: string;
  rendered: string;
  audio: string;
}

export function getSoundPaths(
  catalogDirectory: string,
  soundId: string,
): SoundPaths {
  return {
    source: join(catalogDirectory, 'sounds', `${soundId}.yaml`),
    rendered: join(catalogDirectory, 'rendered', `${soundId}.json`),
    audio: join(catalogDirectory, 'rendered', `${soundId}.m4a`),
  };
}

/** Returns the sorted ids of the YAML files in `sounds/`, ignoring hidden files. */
export async function listSoundIds(
  catalogDirectory: string,
): Promise<string[]> {
  const directory = join(catalogDirectory, 'sounds');
  const fileNames = await readdir(directory).catch(
    (error: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `${directory}: Cannot read the directory (${error.code})`,
      );
    },
  );
  const soundFiles = fileNames
    .filter(fileName => /^[^.].*\.ya?ml$/i.test(fileName))
    .map(fileName => parse(fileName));

  const misnamedFile = soundFiles.find(
    ({ name, ext }) =>
      ext !== '.yaml' || !soundIdSchema.safeParse(name).success,
  );
  if (misnamedFile) {
    throw new OperatorError(
      `${join(
        directory,
        misnamedFile.base,
      )}: Expected the name <id>.yaml, with an id of at most 64 lowercase letters, digits and hyphens`,
    );
  }
  if (soundFiles.length === 0) {
    throw new OperatorError(`${directory}: Expected at least one <id>.yaml`);
  }
  return soundFiles.map(({ name }) => name).sort();
}
