import { createBuildSettings } from 'lipcue-native';
import { NativeModules } from 'react-native';
import { createNetwork } from './network';

jest.mock('lipcue-native', () => ({ createBuildSettings: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

it("finds the API on Metro's host in a debug build", () => {
  createBuildSettings.mockReturnValue({ apiUrl: '' });
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://192.168.1.5:8081/index.bundle' });

  expect(createNetwork().apiUrl).toBe('http://192.168.1.5:8787');
});

it('uses the build setting without its trailing slash', () => {
  createBuildSettings.mockReturnValue({ apiUrl: 'https://localhost/api/' });

  expect(createNetwork().apiUrl).toBe('https://localhost/api');
});
