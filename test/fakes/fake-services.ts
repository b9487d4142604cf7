import { createFakeBilling } from '../../dev/services/fake-billing';
import type { Gallery, ShareSheet } from '../../src/services/sharing';
import { createFakeCamera } from './fake-camera';
import { createFakeAudio } from './fake-audio-player';
import { createFakeDevice } from './fake-device';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeFiles } from './fake-files';
import { createFakeMediaEngine } from './fake-media-engine';
import { createFakeNetwork } from './fake-network';
import { createFakeNotifications } from './fake-notifications';
import { createFakeStorage } from './fake-storage';
import { createFakeVideoPicker } from './fake-video-picker';
import { createFakeVideoPlayer } from './fake-video-player';

export function createFakeServices() {
  const network = createFakeNetwork();
  const files = createFakeFiles(network);
  const audio = createFakeAudio();
  return {
    VideoPlayer: createFakeVideoPlayer(files),
    billing: createFakeBilling(),
    camera: createFakeCamera(files),
    audio,
    AudioPlayer: audio.Player,
    device: createFakeDevice(),
    filePicker: createFakeFilePicker(files),
    files,
    gallery: {
      saveVideo: jest.fn<ReturnType<Gallery['saveVideo']>, [string]>(
        async () => 'saved',
      ),
    },
    legalPages: {
      termsUrl: 'http://localhost/terms' as string | null,
      privacyUrl: 'http://localhost/privacy' as string | null,
      openUrl: jest.fn(async (_url: string) => {}),
    },
    mediaEngine: createFakeMediaEngine(files),
    network,
    notifications: createFakeNotifications(),
    secureStorage: createFakeStorage(),
    shareSheet: {
      shareVideo: jest.fn<
        ReturnType<ShareSheet['shareVideo']>,
        [string, string]
      >(async () => 'shared'),
      deleteSharedCopy: jest.fn(async () => {}),
    },
    storage: createFakeStorage(),
    videoPicker: createFakeVideoPicker(files),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
