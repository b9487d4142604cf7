import type { Direction } from '../direction/direction';
import type { Unsubscribe } from './subscription';

export interface Device {
  /** The user's preferred language as a BCP 47 tag, such as `pt-BR`. */
  getLocale(): string;
  /** An IANA name, such as `Europe/Berlin`. */
  getTimeZone(): string;
  /** The version and build number, such as `1.0 (12)`. */
  getAppVersion(): string;
  getFreeStorageBytes(): Promise<number>;
  /** Tells the window that hosts the root view which language the app shows. */
  setInterfaceLanguage(language: string, direction: Direction): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Calls `listener` when the app enters or leaves the background. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** While subscribed, Android's Back calls `listener` and does nothing else. */
  subscribeToBackPress(listener: () => void): Unsubscribe;
}
