import type { VideoPicker } from '../../src/services/video-picker';
import { pickFile } from './file-picker';

export const videoPicker: VideoPicker = {
  pickVideo: async () => (await pickFile('video/*'))?.path ?? null,
};
