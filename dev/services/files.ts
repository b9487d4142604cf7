import { DownloadError, type FileStore } from '../../src/services/files';
import {
  deleteEntries,
  getBlobUrl,
  getParentPath,
  hasEntry,
  listPaths,
  readBlob,
  writeEntry,
} from './blob-store';
import { network } from './network';

async function createDirectory(path: string): Promise<void> {
  if (!hasEntry(path)) {
    await createDirectory(getParentPath(path));
    await writeEntry(path, 'directory');
  }
}

async function copyFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  if (hasEntry(destinationPath)) {
    throw new Error(`destinationPath "${destinationPath}" already exists.`);
  }
  await writeEntry(destinationPath, readBlob(sourcePath));
}

async function downloadFile(
  url: string,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  const throwConnectionError = (error: Error): never => {
    throw new DownloadError(null, error.message);
  };
  const response = await network
    .fetch(new Request(url, { signal }))
    .catch(throwConnectionError);
  if (response.status !== 200) {
    throw new DownloadError(
      response.status,
      `The download returned status ${response.status}.`,
    );
  }
  await writeEntry(path, await response.blob().catch(throwConnectionError));
}

export const files: FileStore = {
  getUri: getBlobUrl,
  exists: async path => hasEntry(path),
  listDirectory: async directory =>
    listPaths()
      .filter(path => getParentPath(path) === directory)
      .map(path => path.split('/').at(-1)!),
  createDirectory,
  copyFile,
  async moveFile(sourcePath, destinationPath) {
    await copyFile(sourcePath, destinationPath);
    await deleteEntries([sourcePath]);
  },
  async writeBase64File(path, base64) {
    const response = await fetch(`data:;base64,${base64}`);
    await writeEntry(path, await response.blob());
  },
  deletePath: rootPath =>
    deleteEntries(
      listPaths().filter(path => `${path}/`.startsWith(`${rootPath}/`)),
    ),
  downloadFile,
};
