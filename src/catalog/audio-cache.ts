import type { Sound } from '../api/types';
import type { FileStore } from '../services/files';

export const AUDIO_CACHE_DIRECTORY = 'audio-cache';

export function getAudioCachePath({
  id,
  version,
}: Pick<Sound, 'id' | 'version'>): string {
  return `${AUDIO_CACHE_DIRECTORY}/${id}.${version}.m4a`;
}

/** Deletes the audio of earlier versions, and of sounds that are not in `sounds`. */
export async function pruneAudioCache(
  files: FileStore,
  sounds: Sound[],
): Promise<void> {
  const currentPaths = new Set(sounds.map(getAudioCachePath));
  const fileNames = await files.listDirectory(AUDIO_CACHE_DIRECTORY);
  const stalePaths = fileNames
    .map(fileName => `${AUDIO_CACHE_DIRECTORY}/${fileName}`)
    .filter(path => !currentPaths.has(path));
  await Promise.all(stalePaths.map(path => files.deletePath(path)));
}
