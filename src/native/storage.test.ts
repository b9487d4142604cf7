import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getMany: jest.fn(async keys =>
    Object.fromEntries(keys.map(key => [key, `value of ${key}`])),
  ),
  removeMany: jest.fn(),
}));

const KEYS = Array.from({ length: 1000 }, (_, index) => `dub:${index}`);

const getBatchSizes = method => method.mock.calls.map(([keys]) => keys.length);

it("reads 1,000 keys within SQLite's limit of 999 variables", async () => {
  const valuesByKey = await storage.getMany(KEYS);

  expect(getBatchSizes(AsyncStorage.getMany)).toEqual([999, 1]);
  expect(valuesByKey).toMatchObject({
    'dub:0': 'value of dub:0',
    'dub:999': 'value of dub:999',
  });
});

it("removes 1,000 keys within SQLite's limit of 999 variables", async () => {
  await storage.removeMany(KEYS);

  expect(getBatchSizes(AsyncStorage.removeMany)).toEqual([999, 1]);
});
