import type { VideoPicker } from '../../src/services/video-picker';
import { createTemporaryPath } from '../../src/storage/temporary-files';
import { writeEntry } from './blob-store';
import { chooseFile } from './choose-file';

export const videoPicker: VideoPicker = {
  async pickVideo() {
    const file = await chooseFile('video/*');
    if (!file) {
      return null;
    }
    const path = createTemporaryPath('mp4');
    // A `File` only refers to the original, which the user can change or delete.
    await writeEntry(path, new Blob([await file.arrayBuffer()]));
    return path;
  },
};
