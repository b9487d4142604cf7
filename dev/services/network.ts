import type { Network } from '../../src/services/network';
import { combineSubscriptions, subscribeToEvent } from '../subscribe-to-event';
import { isSwitchOn, subscribeToSwitch } from '../switches';

export const network: Network = {
  // Vite proxies the API's routes.
  apiUrl: window.location.origin,
  async fetch(request) {
    if (isSwitchOn('offline')) {
      throw new TypeError('Network request failed');
    }
    return fetch(request);
  },
  subscribeToStatus(listener) {
    const reportStatus = (): void =>
      listener(navigator.onLine && !isSwitchOn('offline'));
    reportStatus();
    return combineSubscriptions(
      subscribeToSwitch('offline', reportStatus),
      subscribeToEvent(window, 'online', reportStatus),
      subscribeToEvent(window, 'offline', reportStatus),
    );
  },
};
