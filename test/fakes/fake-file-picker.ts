import type { PickedFile } from '../../src/services/file-picker';
import { createTemporaryPath } from '../../src/storage/temporary-files';
import type { FakeFiles } from './fake-files';

/** Picks a file whose content is `picked audio`. */
export function createFakeFilePicker(files: FakeFiles) {
  return {
    pickMediaFile: jest.fn(async (): Promise<PickedFile | null> => {
      const path = createTemporaryPath('mp3');
      files.createFile(path, 'picked audio');
      return { path, name: 'Beach day.mp3' };
    }),
  };
}
