import { version } from '../../package.json';
import type { Device } from '../../src/services/device';
import { combineSubscriptions, subscribeToEvent } from '../subscribe-to-event';
import {
  getSwitch,
  isSwitchOn,
  setSwitch,
  subscribeToSwitch,
} from '../switches';

const LOW_FREE_BYTES = 50e6;
const NORMAL_FREE_BYTES = 32e9;

export const device: Device = {
  getLocale() {
    const locale = getSwitch('locale');
    return locale === 'browser' ? navigator.language : locale;
  },
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  getAppVersion: () => version,
  getFreeStorageBytes: async () =>
    isSwitchOn('lowStorage') ? LOW_FREE_BYTES : NORMAL_FREE_BYTES,
  setInterfaceLanguage(language, direction) {
    document.documentElement.lang = language;
    document.documentElement.dir = direction;
  },
  // A computer's display does not lock within the length of a take.
  setKeepAwake() {},
  /** Simulates a user who grants every permission and returns to the app. */
  async openSettings() {
    setSwitch('background', '1');
    setSwitch('cameraPermission', 'granted');
    setSwitch('galleryPermission', 'granted');
    setSwitch('notificationPermission', 'granted');
    setSwitch('background', '0');
  },
  subscribeToForeground(listener) {
    const reportState = (): void =>
      listener(!document.hidden && !isSwitchOn('background'));
    return combineSubscriptions(
      subscribeToEvent(document, 'visibilitychange', reportState),
      subscribeToSwitch('background', reportState),
      // On a phone, a permission changes only while the app is in the background.
      subscribeToSwitch('cameraPermission', reportState),
    );
  },
  /** The Escape key stands in for Android's Back. */
  subscribeToBackPress: listener =>
    subscribeToEvent<KeyboardEvent>(window, 'keydown', event => {
      if (event.key === 'Escape') {
        listener();
      }
    }),
};
