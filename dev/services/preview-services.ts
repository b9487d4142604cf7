import type { Services } from '../../src/services/services';
import { AudioPlayer } from './AudioPlayer';
import { createBilling } from './billing';
import { loadBlobStore } from './blob-store';
import { camera } from './camera/camera';
import { device } from './device';
import { filePicker } from './file-picker';
import { files } from './files';
import { legalPages } from './legal-pages';
import { mediaEngine } from './media-engine/media-engine';
import { network } from './network';
import { notifications } from './notifications';
import { gallery, shareSheet } from './sharing';
import { createStorage } from './storage';
import { videoPicker } from './video-picker';
import { VideoPlayer } from './VideoPlayer';

export async function createPreviewServices(): Promise<Services> {
  await loadBlobStore();
  return {
    AudioPlayer,
    VideoPlayer,
    billing: createBilling(),
    camera,
    device,
    filePicker,
    files,
    gallery,
    legalPages,
    mediaEngine,
    network,
    notifications,
    secureStorage: createStorage('keychain:'),
    shareSheet,
    storage: createStorage('app:'),
    videoPicker,
  };
}
