import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../services/files';
import type { Dub } from './dub';

const DUBS_DIRECTORY = 'dubs';

export function getDubDirectory(dubId: string): string {
  return `${DUBS_DIRECTORY}/${dubId}`;
}

export function isInDubDirectory(dubId: string, path: string): boolean {
  return path.startsWith(`${getDubDirectory(dubId)}/`);
}

export function getExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** Moves a complete file into the dub's directory under a new name, and returns its path. */
export async function moveToDubDirectory(
  files: FileStore,
  dubId: string,
  sourcePath: string,
): Promise<string> {
  const directory = getDubDirectory(dubId);
  const path = `${directory}/${createUuid()}.${getExtension(sourcePath)}`;
  await files.createDirectory(directory);
  await files.moveFile(sourcePath, path);
  return path;
}

async function deleteChildrenExcept(
  files: FileStore,
  directory: string,
  retainedPaths: (string | null | undefined)[],
): Promise<void> {
  const retainedPathSet = new Set(retainedPaths);
  for (const name of await files.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (!retainedPathSet.has(path)) {
      await files.deletePath(path);
    }
  }
}

/** Deletes the files that `storedDub` does not refer to, except `exportedPath`. */
export function deleteUnreferencedFiles(
  files: FileStore,
  storedDub: Dub,
  exportedPath: string | null,
): Promise<void> {
  return deleteChildrenExcept(files, getDubDirectory(storedDub.id), [
    storedDub.videoPath,
    storedDub.audioPath,
    storedDub.posterPath,
    storedDub.render?.path,
    storedDub.outputPath,
    storedDub.thumbPath,
    exportedPath,
  ]);
}

/** Deletes each dub directory that has no record. */
export function deleteOrphanedDirectories(
  files: FileStore,
  storedIds: string[],
): Promise<void> {
  return deleteChildrenExcept(
    files,
    DUBS_DIRECTORY,
    storedIds.map(getDubDirectory),
  );
}
