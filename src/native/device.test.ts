import { Platform } from 'react-native';
import {
  getFreeDiskStorage,
  getFreeDiskStorageOld,
} from 'react-native-device-info';
import { createDevice } from './device';

jest.mock('lipcue-native', () => ({ createKeepAwake: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: jest.fn(),
  getFreeDiskStorageOld: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it("excludes the system partition from Android's free storage", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getFreeDiskStorage.mockResolvedValue(650_000_000);
  getFreeDiskStorageOld.mockResolvedValue(50_000_000);

  expect(await createDevice().getFreeStorageBytes()).toBe(50_000_000);
});

it('rejects when the free storage is unknown', async () => {
  getFreeDiskStorage.mockResolvedValue(-1);

  await expect(createDevice().getFreeStorageBytes()).rejects.toThrow(
    'The free storage is unknown',
  );
});
