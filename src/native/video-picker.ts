import { launchImageLibrary } from 'react-native-image-picker';
import type { VideoPicker } from '../services/video-picker';
import { movePickedFile } from './move-picked-file';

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
    return movePickedFile(uri);
  },
};
