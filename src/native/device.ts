import { createKeepAwake } from 'lipcue-native';
import { BackHandler, Linking } from 'react-native';
import {
  getBuildNumber,
  getFreeDiskStorage,
  getVersion,
} from 'react-native-device-info';
import type { Device } from '../services/device';
import { subscribeToForeground } from './foreground';

export function createDevice(): Device {
  const keepAwake = createKeepAwake();

  return {
    // iOS reports only a language that ios/Lipcue/InfoPlist.xcstrings lists.
    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
    // `important` includes the space that iOS frees on demand.
    getFreeStorageBytes: () => getFreeDiskStorage('important'),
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
