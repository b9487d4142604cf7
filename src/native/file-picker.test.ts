import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from './file-picker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native/mock-react-native-fs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: Error) => 'code' in error,
  types: { audio: 'public.audio', video: 'public.movie' },
  pick: jest.fn(async () => [
    { uri: 'content://7', name: '../My 100% mix.MP3' },
  ]),
  keepLocalCopy: jest.fn(async ({ files }) => [
    {
      status: 'success',
      localUri: `file:///my%20caches/1/${files[0].fileName}`,
    },
  ]),
}));

afterEach(() => jest.clearAllMocks());

it('moves the copy to a temporary path that keeps only the extension', async () => {
  const file = await filePicker.pickMediaFile();

  expect(file).toEqual({
    name: '../My 100% mix.MP3',
    path: expect.stringMatching(/^temporary\/[\da-f-]+\.MP3$/),
  });
  expect(moveFile).toHaveBeenCalledWith(
    '/my caches/1/picked.MP3',
    `/Library/Application Support/Lipcue/${file!.path}`,
  );
});

it('deletes the directory of the copy', async () => {
  await filePicker.pickMediaFile();

  expect(unlink).toHaveBeenLastCalledWith('/my caches/1/');
});

it('returns null when the user cancels', async () => {
  jest
    .mocked(pick)
    .mockRejectedValueOnce(
      Object.assign(new Error(), { code: 'OPERATION_CANCELED' }),
    );

  expect(await filePicker.pickMediaFile()).toBeNull();
});

it('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([
      { status: 'error', sourceUri: 'content://7', copyError: 'ENOSPC' },
    ]);

  await expect(filePicker.pickMediaFile()).rejects.toThrow('ENOSPC');
});
