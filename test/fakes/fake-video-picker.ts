import { createTemporaryPath } from '../../src/storage/temporary-files';
import type { FakeFiles } from './fake-files';

/** Picks a file whose content is `gallery video`. */
export function createFakeVideoPicker(files: FakeFiles) {
  return {
    pickVideo: jest.fn(async (): Promise<string | null> => {
      const path = createTemporaryPath('mov');
      files.createFile(path, 'gallery video');
      return path;
    }),
  };
}
