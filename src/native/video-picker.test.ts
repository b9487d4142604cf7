import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { videoPicker } from './video-picker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native/mock-react-native-fs'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({
    assets: [{ uri: 'file:///tmp/My%20clip.MOV' }],
  })),
}));

it('moves the picked copy into the app’s directory, with its extension', async () => {
  const path = await videoPicker.pickVideo();

  expect(path).toMatch(/^temporary\/[\w-]+\.MOV$/);
  expect(moveFile).toHaveBeenCalledWith(
    '/tmp/My clip.MOV',
    `/Library/Application Support/Lipcue/${path}`,
  );
});

it('deletes the picked copy when it cannot be moved', async () => {
  jest.mocked(unlink).mockClear();
  jest.mocked(moveFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(videoPicker.pickVideo()).rejects.toThrow('ENOSPC');
  expect(unlink).toHaveBeenCalledWith('/tmp/My clip.MOV');
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });

  expect(await videoPicker.pickVideo()).toBeNull();
});

it('rejects when the picker reports an error', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({ errorCode: 'others' });

  await expect(videoPicker.pickVideo()).rejects.toThrow('others');
});
