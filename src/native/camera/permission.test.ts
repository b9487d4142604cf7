import { VisionCamera } from 'react-native-vision-camera';
import { getPermission } from './permission';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

it.each([
  ['authorized', 'authorized', 'granted'],
  ['authorized', 'not-determined', 'undetermined'],
  ['authorized', 'denied', 'denied'],
  ['restricted', 'not-determined', 'denied'],
])(
  'reads camera %s and microphone %s as %s',
  async (camera, microphone, expected) => {
    VisionCamera.cameraPermissionStatus = camera;
    VisionCamera.microphonePermissionStatus = microphone;

    expect(await getPermission()).toBe(expected);
  },
);
