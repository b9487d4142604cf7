import type { Gallery, ShareSheet } from '../../src/services/sharing';
import { getSwitch } from '../switches';
import { getBlobUrl, hasEntry } from './blob-store';

function startDownload(path: string, fileName: string): void {
  if (!hasEntry(path)) {
    throw new Error(`Cannot download the missing file at path "${path}".`);
  }
  const link = document.createElement('a');
  link.href = getBlobUrl(path);
  link.download = fileName;
  link.click();
}

export const gallery: Gallery = {
  async saveVideo(path) {
    if (getSwitch('galleryPermission') === 'denied') {
      return 'permission_denied';
    }
    startDownload(path, 'lipcue.mp4');
    return 'saved';
  },
};

export const shareSheet: ShareSheet = {
  async shareVideo(path, fileName) {
    startDownload(path, fileName);
    return 'shared';
  },
  // A download makes no copy.
  async deleteSharedCopy() {},
};
