import { useNavigation } from '@react-navigation/native';
import type { SoundRef } from '../sounds/dubbable-sound';
import { useVideoPicker } from './use-video-picker';

interface VideoUpload {
  /** For the `isLoading` prop of the button that started the upload. */
  isPicking: boolean;
  /**
   * Picks a gallery video and dubs it with `soundRef`, or opens Paywall when that
   * sound is locked. Without `soundRef`, the user chooses a sound after the video.
   */
  uploadVideo(soundRef?: SoundRef): Promise<void>;
}

export function useVideoUpload(): VideoUpload {
  const navigation = useNavigation();
  const { isPicking, pickVideo } = useVideoPicker();
  return {
    isPicking,
    async uploadVideo(soundRef) {
      const video = await pickVideo();
      if (video) {
        navigation.navigate('Upload', { video, soundRef });
      }
    },
  };
}
