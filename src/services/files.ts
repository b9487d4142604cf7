export class DownloadError extends Error {
  /** The HTTP status, or null when the connection failed or the body was cut short. */
  readonly status: number | null;

  constructor(status: number | null, message: string) {
    super(message);
    this.status = status;
  }
}

/**
 * Every path, here and in the other services, is relative to the app's private
 * directory, whose absolute location can change between launches. On a full
 * disk, a write rejects with a `MediaError` whose code is `disk_full`.
 */
export interface FileStore {
  /** Returns a URI that `Image` can load. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Returns the names of the direct children; none for a missing directory. The root is `''`. */
  listDirectory(path: string): Promise<string[]>;
  /** Also creates missing parents. */
  createDirectory(path: string): Promise<void>;
  /** The destination's directory must exist, and the destination must not. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** An atomic rename, with the preconditions of `copyFile`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** The file's directory must exist. */
  writeBase64File(path: string, base64: string): Promise<void>;
  /** Deletes a file or a directory tree; a missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Rejects with a `DownloadError` unless a whole 200 response was written. */
  downloadFile(url: string, path: string, signal: AbortSignal): Promise<void>;
}
