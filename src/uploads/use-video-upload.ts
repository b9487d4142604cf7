import { useNavigation } from '@react-navigation/native';
import type { SoundRef } from '../sounds/dubbable-sound';
import { useSoundGate } from '../sounds/use-sound-access';
import { useVideoPicker } from './use-video-picker';

interface VideoUpload {
  /** For the `isLoading` prop of the button that started the upload. */
  isPicking: boolean;
  /**
   * Picks a gallery video and dubs it with `soundRef`, through Paywall when that
   * sound is locked. Without `soundRef`, the user chooses a sound after the video.
   */
  uploadVideo(soundRef?: SoundRef): void;
}

export function useVideoUpload(): VideoUpload {
  const navigation = useNavigation();
  const runWithAccess = useSoundGate();
  const { isPicking, pickVideo } = useVideoPicker();

  async function openUpload(soundRef?: SoundRef): Promise<void> {
    const video = await pickVideo();
    if (video) {
      navigation.navigate('Upload', { video, soundRef });
    }
  }

  return {
    isPicking,
    uploadVideo(soundRef) {
      if (soundRef) {
        runWithAccess(soundRef, () => openUpload(soundRef));
      } else {
        openUpload();
      }
    },
  };
}
