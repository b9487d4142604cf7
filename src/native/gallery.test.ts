import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { gallery } from './gallery';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native/mock-react-native-fs'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

function denyStoragePermission(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
}

it('reports denied photo library access on iOS', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce({
    code: 'E_PHOTO_LIBRARY_AUTH_DENIED',
  });

  expect(await gallery.saveVideo('a.mp4')).toBe('permission_denied');
});

it('rejects when saving fails for another reason', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce(new Error('Unable to save'));

  await expect(gallery.saveVideo('a.mp4')).rejects.toThrow('Unable to save');
});

it('needs the storage permission on Android 9', async () => {
  denyStoragePermission(28);

  expect(await gallery.saveVideo('a.mp4')).toBe('permission_denied');
});

it('saves without a permission on Android 10', async () => {
  denyStoragePermission(29);

  expect(await gallery.saveVideo('a.mp4')).toBe('saved');
});
