import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../dubs/error-code';
import { useServices } from '../services/services-context';
import { deleteTemporaryFiles } from '../storage/temporary-files';
import { showToast } from '../toast/show-toast';
import { inspectVideo, type PickedVideo } from './picked-video';

interface VideoPickerControl {
  /** True from the picker's opening until the video is copied and checked. */
  isPicking: boolean;
  /** Returns null, and leaves no file, after a cancel or a failure that it reported. */
  pickVideo(): Promise<PickedVideo | null>;
}

export function useVideoPicker(): VideoPickerControl {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const isPickingRef = useRef(false);

  async function pickAndInspectVideo(): Promise<PickedVideo | null> {
    const { device, files, videoPicker } = services;
    const temporaryPaths: string[] = [];
    try {
      const path = await videoPicker.pickVideo();
      if (path === null) {
        return null;
      }
      temporaryPaths.push(path);
      const video = await inspectVideo(services, path);
      // The user can leave the screen while a large video is being copied.
      if (navigation.isFocused()) {
        return video;
      }
      temporaryPaths.push(video.thumbPath);
    } catch (error) {
      const errorCode = await getErrorCode(error, device);
      showToast('error', t(`uploads.errors.${errorCode}`));
    }
    await deleteTemporaryFiles(files, temporaryPaths);
    return null;
  }

  return {
    isPicking,
    async pickVideo() {
      if (isPickingRef.current) {
        return null;
      }
      isPickingRef.current = true;
      setIsPicking(true);
      const video = await pickAndInspectVideo();
      isPickingRef.current = false;
      setIsPicking(false);
      return video;
    },
  };
}
