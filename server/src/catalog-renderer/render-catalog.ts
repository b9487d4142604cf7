import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { getSoundPaths, listSoundIds } from '../catalog/catalog-files.js';
import type { RenderedSound } from '../catalog/sound-schema.js';
import { OperatorError } from '../operator-error.js';
import { renderSound } from './render-sound.js';

/**
 * Writes `rendered/<id>.m4a` and `.json` for `requestedIds`, or for every sound
 * if it is empty. An invalid sound keeps its previous files and does not stop
 * the others; an OperatorError at the end lists every problem.
 */
export async function renderCatalog(
  catalogDirectory: string,
  requestedIds: string[],
  onRendered: (soundId: string, sound: RenderedSound) => void,
): Promise<void> {
  const soundIds = await listSoundIds(catalogDirectory);
  const unknownId = requestedIds.find(id => !soundIds.includes(id));
  if (unknownId !== undefined) {
    throw new OperatorError(`No sound has the id "${unknownId}"`);
  }

  const problems: string[] = [];
  for (const soundId of requestedIds.length > 0 ? requestedIds : soundIds) {
    const paths = getSoundPaths(catalogDirectory, soundId);
    try {
      const { audio, ...sound } = await renderSound(paths.source);
      await mkdir(dirname(paths.audio), { recursive: true });
      await writeFile(paths.audio, audio);
      await writeFile(paths.rendered, `${JSON.stringify(sound)}\n`);
      onRendered(soundId, sound);
    } catch (error) {
      if (!(error instanceof OperatorError)) {
        throw error;
      }
      problems.push(error.message);
    }
  }
  if (problems.length > 0) {
    throw new OperatorError([...new Set(problems)].join('\n'));
  }
}
