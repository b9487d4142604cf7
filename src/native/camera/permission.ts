import { VisionCamera } from 'react-native-vision-camera';
import type { CameraPermission } from '../../services/camera';

export async function getPermission(): Promise<CameraPermission> {
  const statuses = [
    VisionCamera.cameraPermissionStatus,
    VisionCamera.microphonePermissionStatus,
  ];
  if (statuses.includes('denied') || statuses.includes('restricted')) {
    return 'denied';
  }
  return statuses.includes('not-determined') ? 'undetermined' : 'granted';
}

export async function requestPermission(): Promise<CameraPermission> {
  const isGranted =
    (await VisionCamera.requestCameraPermission()) &&
    (await VisionCamera.requestMicrophonePermission());
  // Android allows a second prompt after one refusal, so the status decides.
  return isGranted ? 'granted' : getPermission();
}
