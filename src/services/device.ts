import type { Unsubscribe } from './subscription';

export interface Device {
  /** The user's preferred language as a BCP 47 tag, such as `pt-BR`. */
  getLocale(): string;
  getFreeStorageBytes(): Promise<number>;
  setKeepAwake(isEnabled: boolean): void;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Calls `listener` when the app enters or leaves the background. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** While subscribed, Android's Back calls `listener` and does nothing else. */
  subscribeToBackPress(listener: () => void): Unsubscribe;
}
