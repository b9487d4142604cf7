import { moveFile } from '@dr.pogodin/react-native-fs';
import { createTemporaryPath } from '../storage/temporary-files';
import { deleteIfExists } from './delete-if-exists';
import { resolvePath } from './paths';

export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** AVFoundation chooses its parser by the extension, so a picked file keeps its own. */
export function getMediaExtension(fileName: string): string {
  return fileName.match(/\.(\w+)$/)?.[1] ?? 'mp4';
}

/** Moves a picker's copy into the temporary directory, and returns its path there. */
export async function movePickedFile(fileUri: string): Promise<string> {
  const pickedPath = toAbsolutePath(fileUri);
  const path = createTemporaryPath(getMediaExtension(fileUri));
  try {
    await moveFile(pickedPath, resolvePath(path));
  } finally {
    await deleteIfExists(pickedPath);
  }
  return path;
}
