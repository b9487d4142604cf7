import { moveFile } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import type { VideoPicker } from '../services/video-picker';
import { createTemporaryPath } from '../storage/temporary-files';
import { deleteIfExists } from './delete-if-exists';
import { resolvePath } from './paths';

export const videoPicker: VideoPicker = {
  async pickVideo() {
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary({
        mediaType: 'video',
        selectionLimit: 1,
        // Otherwise iOS transcodes the whole video before it returns.
        assetRepresentationMode: 'current',
      });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `launchImageLibrary returned no video (${errorCode}): ${errorMessage}`,
      );
    }
    const pickedPath = decodeURIComponent(uri.replace(/^file:\/\//, ''));
    // AVFoundation chooses its parser by the extension.
    const path = createTemporaryPath(uri.match(/\.(\w+)$/)?.[1] ?? 'mp4');
    try {
      await moveFile(pickedPath, resolvePath(path));
    } finally {
      await deleteIfExists(pickedPath);
    }
    return path;
  },
};
