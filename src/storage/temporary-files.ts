import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../services/files';

const TEMPORARY_DIRECTORY = 'temporary';

/** Returns an unused path for a file that is moved to its destination once complete. */
export function createTemporaryPath(extension: string): string {
  return `${TEMPORARY_DIRECTORY}/${createUuid()}.${extension}`;
}

/** Removes what an earlier launch left unfinished. */
export async function resetTemporaryDirectory(files: FileStore): Promise<void> {
  await files.deletePath(TEMPORARY_DIRECTORY);
  await files.createDirectory(TEMPORARY_DIRECTORY);
}

/** Never rejects: the next launch removes a file that cannot be deleted now. */
export async function deleteTemporaryFiles(
  files: FileStore,
  paths: string[],
): Promise<void> {
  await Promise.allSettled(paths.map(path => files.deletePath(path)));
}
