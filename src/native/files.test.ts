import * as fs from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native/mock-react-native-fs'),
);

afterEach(() => jest.clearAllMocks());

function startDownload(promise, signal = new AbortController().signal) {
  fs.downloadFile.mockReturnValue({ jobId: 7, promise });
  return files.downloadFile('http://localhost/a', 'audio/a.m4a', signal);
}

const waitForJobStart = () => new Promise(setImmediate);

it('percent-encodes a URI', () => {
  expect(files.getUri('dubs/#1.jpg')).toBe(
    'file:///Library/Application%20Support/Lipcue/dubs/%231.jpg',
  );
});

it('excludes the root directory from backups', async () => {
  await files.createDirectory('dubs');

  expect(fs.mkdir).toHaveBeenCalledWith('/Library/Application Support/Lipcue', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('lists no children for a missing directory', async () => {
  fs.exists.mockResolvedValueOnce(false);

  expect(await files.listDirectory('dubs')).toEqual([]);
  expect(fs.readdir).not.toHaveBeenCalled();
});

it.each([
  ['iOS', 'NSCocoaErrorDomain:640', 'The volume is out of space.'],
  ['Android', 'RNFS', 'write failed: ENOSPC (No space left on device)'],
])('recognizes a full disk on %s', async (_platform, code, message) => {
  fs.copyFile.mockRejectedValueOnce(
    Object.assign(new Error(message), { code }),
  );

  await expect(files.copyFile('a', 'b')).rejects.toMatchObject({
    code: 'disk_full',
  });
});

it('moves a whole download to its path', async () => {
  await startDownload(Promise.resolve({ statusCode: 200, bytesWritten: 9 }));

  expect(fs.moveFile).toHaveBeenCalledWith(
    expect.stringMatching(/^\/caches\//),
    '/Library/Application Support/Lipcue/audio/a.m4a',
  );
});

it('rejects a 403 download with its status and writes nothing', async () => {
  const download = startDownload(
    Promise.resolve({ statusCode: 403, bytesWritten: 0 }),
  );

  await expect(download).rejects.toMatchObject({ status: 403 });
  expect(fs.moveFile).not.toHaveBeenCalled();
});

it('rejects a download whose connection is lost mid-body', async () => {
  const download = startDownload(new Promise(() => {}));
  await waitForJobStart();

  fs.downloadFile.mock.lastCall[0].resumable();

  await expect(download).rejects.toMatchObject({ status: null });
});

it('stops an aborted download', async () => {
  const controller = new AbortController();
  const download = startDownload(new Promise(() => {}), controller.signal);
  await waitForJobStart();

  controller.abort();

  await expect(download).rejects.toMatchObject({ status: null });
  expect(fs.stopDownload).toHaveBeenCalledWith(7);
});
