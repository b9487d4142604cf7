import { posix } from 'node:path';
import { DownloadError } from '../../src/services/files';
import type { Network } from '../../src/services/network';

/** An in-memory file store that enforces the preconditions of `FileStore`. */
export function createFakeFiles(network: Network) {
  const contents = new Map<string, string>();
  const directories = new Set(['.']);
  const listPaths = () => [...contents.keys(), ...directories];

  function readFile(path: string) {
    const content = contents.get(path);
    if (content === undefined) {
      throw new Error(`File ${path} does not exist.`);
    }
    return content;
  }

  function createFile(path: string, content: string) {
    if (!directories.has(posix.dirname(path))) {
      throw new Error(`The directory of ${path} does not exist.`);
    }
    if (contents.has(path)) {
      throw new Error(`File ${path} already exists.`);
    }
    contents.set(path, content);
  }

  return {
    contents,
    directories,
    readFile,
    createFile,
    getUri: jest.fn((path: string) => `file:///app/${path}`),
    exists: jest.fn(async (path: string) => listPaths().includes(path)),
    listDirectory: jest.fn(async (path: string) =>
      listPaths()
        .filter(
          child =>
            child !== '.' && posix.dirname(child) === posix.normalize(path),
        )
        .map(child => posix.basename(child)),
    ),
    createDirectory: jest.fn(async (path: string) => {
      for (let parent = path; parent !== '.'; parent = posix.dirname(parent)) {
        directories.add(parent);
      }
    }),
    copyFile: jest.fn(async (sourcePath: string, destinationPath: string) => {
      createFile(destinationPath, readFile(sourcePath));
    }),
    moveFile: jest.fn(async (sourcePath: string, destinationPath: string) => {
      createFile(destinationPath, readFile(sourcePath));
      contents.delete(sourcePath);
    }),
    writeBase64File: jest.fn(async (path: string, base64: string) => {
      createFile(path, atob(base64));
    }),
    deletePath: jest.fn(async (path: string) => {
      for (const child of listPaths()) {
        if (child === path || child.startsWith(`${path}/`)) {
          contents.delete(child);
          directories.delete(child);
        }
      }
    }),
    downloadFile: jest.fn(async (url: string, path: string) => {
      const response = await network.fetch(new Request(url)).catch(() => null);
      if (response?.status !== 200) {
        throw new DownloadError(response?.status ?? null, `GET ${url} failed.`);
      }
      createFile(path, await response.text());
    }),
  };
}

export type FakeFiles = ReturnType<typeof createFakeFiles>;
