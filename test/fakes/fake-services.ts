import { createFakeCamera } from './fake-camera';
import { createFakeAudio } from './fake-audio-player';
import { createFakeDevice } from './fake-device';
import { createFakeFiles } from './fake-files';
import { createFakeNetwork } from './fake-network';
import { createFakeStorage } from './fake-storage';

export function createFakeServices() {
  const network = createFakeNetwork();
  const files = createFakeFiles(network);
  const audio = createFakeAudio();
  return {
    camera: createFakeCamera(files),
    audio,
    AudioPlayer: audio.Player,
    device: createFakeDevice(),
    files,
    gallery: { saveVideo: jest.fn(async () => 'saved') },
    network,
    secureStorage: createFakeStorage(),
    shareSheet: { shareVideo: jest.fn(async () => 'shared') },
    storage: createFakeStorage(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
