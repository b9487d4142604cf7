import type { Services } from '../../src/services/services';
import { AudioPlayer } from './AudioPlayer';
import { loadBlobStore } from './blob-store';
import { camera } from './camera/camera';
import { device } from './device';
import { files } from './files';
import { mediaEngine } from './media-engine/media-engine';
import { network } from './network';
import { gallery, shareSheet } from './sharing';
import { createStorage } from './storage';
import { videoPicker } from './video-picker';
import { VideoPlayer } from './VideoPlayer';

export async function createPreviewServices(): Promise<Services> {
  await loadBlobStore();
  return {
    AudioPlayer,
    VideoPlayer,
    camera,
    device,
    files,
    gallery,
    mediaEngine,
    network,
    secureStorage: createStorage('keychain:'),
    shareSheet,
    storage: createStorage('app:'),
    videoPicker,
  };
}
