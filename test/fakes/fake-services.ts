import { createFakeCamera } from './fake-camera';
import { createFakeDevice } from './fake-device';
import { createFakeFiles } from './fake-files';
import { createFakeNetwork } from './fake-network';
import { createFakeStorage } from './fake-storage';

export function createFakeServices() {
  const network = createFakeNetwork();
  const files = createFakeFiles(network);
  return {
    camera: createFakeCamera(files),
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
