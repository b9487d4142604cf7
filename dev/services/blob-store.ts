import { delMany, entries, set } from 'idb-keyval';

/** A file's content, or the marker of a directory. */
type Entry = Blob | 'directory';

// IndexedDB persists the entries; this copy lets `getBlobUrl` be synchronous.
const entriesByPath = new Map<string, Entry>();
const urlsByBlob = new WeakMap<Blob, string>();

export async function loadBlobStore(): Promise<void> {
  for (const [path, entry] of await entries<string, Entry>()) {
    entriesByPath.set(path, entry);
  }
}

export function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

export function hasEntry(path: string): boolean {
  return path === '' || entriesByPath.has(path);
}

export function listPaths(): string[] {
  return [...entriesByPath.keys()];
}

export function readBlob(path: string): Blob {
  const entry = entriesByPath.get(path);
  if (!(entry instanceof Blob)) {
    throw new Error(`No file exists at path "${path}".`);
  }
  return entry;
}

/** For a missing file, returns a URL that fails to decode. */
export function getBlobUrl(path: string): string {
  const entry = entriesByPath.get(path);
  if (!(entry instanceof Blob)) {
    return 'data:,';
  }
  if (!urlsByBlob.has(entry)) {
    urlsByBlob.set(entry, URL.createObjectURL(entry));
  }
  return urlsByBlob.get(entry)!;
}

export async function writeEntry(path: string, entry: Entry): Promise<void> {
  if (!hasEntry(getParentPath(path))) {
    throw new Error(`The parent directory of path "${path}" does not exist.`);
  }
  await set(path, entry);
  entriesByPath.set(path, entry);
}

export async function deleteEntries(paths: string[]): Promise<void> {
  await delMany(paths);
  paths.forEach(path => entriesByPath.delete(path));
}
