import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectSettings,
  settingsChanged,
} from '../../../settings/settings-slice';

interface CameraFlip {
  /** Names the camera that `flipCamera` switches to. */
  flipLabel: string;
  flipCamera(): void;
}

export function useCameraFlip(): CameraFlip {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFront = useSelector(selectSettings).cameraPosition === 'front';
  return {
    flipLabel: t(isFront ? 'camera.useBackCamera' : 'camera.useFrontCamera'),
    flipCamera: () =>
      dispatch(settingsChanged({ cameraPosition: isFront ? 'back' : 'front' })),
  };
}
