import { createFakeEmitter } from './fake-emitter';

export function createFakeDevice() {
  const foreground = createFakeEmitter<boolean>();
  const backPress = createFakeEmitter<void>();
  return {
    getLocale: jest.fn(() => 'en-US'),
    getTimeZone: jest.fn(() => 'UTC'),
    getAppVersion: () => '1.0 (12)',
    getFreeStorageBytes: jest.fn(async () => 10_000_000_000),
    setInterfaceLanguage: jest.fn(),
    setKeepAwake: jest.fn(),
    openSettings: jest.fn(async () => {}),
    subscribeToForeground: foreground.subscribe,
    subscribeToBackPress: backPress.subscribe,
    setForeground: foreground.emit,
    /** Calls the newest listener only, as Android does. */
    pressBack: () => [...backPress.listeners].at(-1)?.(),
  };
}
