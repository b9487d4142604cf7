import type { CameraProps } from 'react-native-vision-camera';
import type { ColorMatrix } from '../../services/color-matrix';

export interface LookCameraProps extends CameraProps {
  colorMatrix: ColorMatrix;
}
