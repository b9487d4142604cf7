import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Gallery } from '../services/sharing';
import { resolveUri } from './paths';

/** From Android 10, an app adds its own media without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const IOS_PERMISSION_ERROR_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

/** On iOS, `saveAsset` itself asks for add-only access. */
async function requestWritePermission(): Promise<boolean> {
  if (
    Platform.OS !== 'android' ||
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
  ) {
    return true;
  }
  const status = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return status === PermissionsAndroid.RESULTS.GRANTED;
}

export const gallery: Gallery = {
  async saveVideo(path) {
    if (!(await requestWritePermission())) {
      return 'permission_denied';
    }
    try {
      await CameraRoll.saveAsset(resolveUri(path), { type: 'video' });
      return 'saved';
    } catch (error) {
      const { code = '' } = error as { code?: string };
      if (IOS_PERMISSION_ERROR_CODES.includes(code)) {
        return 'permission_denied';
      }
      throw error;
    }
  },
};
