import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../services/files';
import { MediaError } from '../services/media-engine';
import { deleteIfExists } from './delete-if-exists';
import { downloadToPath } from './download';
import { getRootDirectory, resolvePath, resolveUri } from './paths';

/** `NSFileWriteOutOfSpaceError` and `ENOSPC`, as react-native-fs spells them. */
const IOS_DISK_FULL_CODES = ['NSCocoaErrorDomain:640', 'NSPOSIXErrorDomain:28'];

function isDiskFullError(error: Error & { code?: string }): boolean {
  return (
    IOS_DISK_FULL_CODES.includes(error.code ?? '') ||
    error.message.includes('ENOSPC')
  );
}

/** Runs `write` once the root exists. A full disk rejects with the code `disk_full`. */
async function runWrite(write: () => Promise<void>): Promise<void> {
  try {
    // Clips stay on the phone, so they must not reach an iCloud backup.
    await mkdir(getRootDirectory(), { NSURLIsExcludedFromBackupKey: true });
    await write();
  } catch (error) {
    if (error instanceof Error && isDiskFullError(error)) {
      throw new MediaError('disk_full', error.message);
    }
    throw error;
  }
}

export const files: FileStore = {
  getUri: resolveUri,
  exists: path => exists(resolvePath(path)),
  async listDirectory(path) {
    return (await files.exists(path)) ? readdir(resolvePath(path)) : [];
  },
  createDirectory: path => runWrite(() => mkdir(resolvePath(path))),
  copyFile: (sourcePath, destinationPath) =>
    runWrite(() =>
      copyFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    ),
  moveFile: (sourcePath, destinationPath) =>
    runWrite(() =>
      moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    ),
  writeBase64File: (path, base64) =>
    runWrite(() => writeFile(resolvePath(path), base64, 'base64')),
  deletePath: path => deleteIfExists(resolvePath(path)),
  downloadFile: (url, path, signal) =>
    runWrite(() => downloadToPath(url, resolvePath(path), signal)),
};
