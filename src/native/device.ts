import { createKeepAwake } from 'lipcue-native';
import { BackHandler, Linking, Platform } from 'react-native';
import {
  getBuildNumber,
  getFreeDiskStorage,
  getFreeDiskStorageOld,
  getVersion,
} from 'react-native-device-info';
import type { Device } from '../services/device';
import { subscribeToForeground } from './foreground';

/**
 * On Android, `getFreeDiskStorage` adds the read-only system partition's space.
 * On iOS, `important` includes the space that the system frees on demand.
 */
async function getFreeStorageBytes(): Promise<number> {
  const freeBytes = await (Platform.OS === 'android'
    ? getFreeDiskStorageOld()
    : getFreeDiskStorage('important'));
  if (freeBytes < 0) {
    throw new Error(`The free storage is unknown: got ${freeBytes} bytes.`);
  }
  return freeBytes;
}

export function createDevice(): Device {
  const keepAwake = createKeepAwake();

  return {
    // iOS reports only a language that ios/Lipcue/InfoPlist.xcstrings lists.
    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
    getFreeStorageBytes,
    // A phone's window has no direction to set: each native view takes its own from
    // the layout, and the navigation stack takes it from NavigationContainer.
    setInterfaceLanguage() {},
    setKeepAwake: isEnabled => keepAwake.setEnabled(isEnabled),
    openSettings: () => Linking.openSettings(),
    subscribeToForeground,
    subscribeToBackPress(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
