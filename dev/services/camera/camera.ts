import type { CameraService } from '../../../src/services/camera';
import { getSwitch, setSwitch } from '../../switches';
import { CameraPreview } from './CameraPreview';

export const camera: CameraService = {
  getPermission: async () => getSwitch('cameraPermission'),
  async requestPermission() {
    if (getSwitch('cameraPermission') === 'undetermined') {
      setSwitch('cameraPermission', 'granted');
    }
    return getSwitch('cameraPermission');
  },
  Preview: CameraPreview,
};
