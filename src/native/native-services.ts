import type { Services } from '../services/services';
import { createBilling } from './billing';
import { CameraPreview } from './camera/CameraPreview';
import { getPermission, requestPermission } from './camera/permission';
import { createDevice } from './device';
import { filePicker } from './file-picker';
import { files } from './files';
import { gallery } from './gallery';
import { createLegalPages } from './legal-pages';
import { mediaEngine } from './media-engine';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { AudioPlayer } from './players/AudioPlayer';
import { VideoPlayer } from './players/VideoPlayer';
import { secureStorage } from './secure-storage';
import { deleteSharedCopy, shareSheet } from './share-sheet';
import { storage } from './storage';
import { videoPicker } from './video-picker';

export function createNativeServices(): Services {
  deleteSharedCopy().catch(console.warn);

  return {
    AudioPlayer,
    VideoPlayer,
    billing: createBilling(),
    camera: { getPermission, requestPermission, Preview: CameraPreview },
    device: createDevice(),
    filePicker,
    files,
    gallery,
    legalPages: createLegalPages(),
    mediaEngine,
    network: createNetwork(),
    notifications: createNotifications(),
    secureStorage,
    shareSheet,
    storage,
    videoPicker,
  };
}
