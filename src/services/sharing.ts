export interface Gallery {
  saveVideo(path: string): Promise<'saved' | 'permission_denied'>;
}

export interface ShareSheet {
  /** `fileName` is what the receiving app sees; it has no path separator. */
  shareVideo(path: string, fileName: string): Promise<'shared' | 'cancelled'>;
  /** Deletes the copy of the last shared clip, which is outside the app's files. */
  deleteSharedCopy(): Promise<void>;
}
