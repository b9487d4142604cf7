import type { Unsubscribe } from './subscription';

export interface Reminder {
  timeMs: number;
  title: string;
  body: string;
  /** The sound that a tap opens; null while there is no catalog. */
  soundId: string | null;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces the pending reminders. Android shows `channelName` in its settings. */
  scheduleReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Removes the pending and the displayed reminders. */
  cancelReminders(): Promise<void>;
  /** Also reports the last tap made without a subscriber, such as one that launched the app. */
  subscribeToPress(listener: (soundId: string) => void): Unsubscribe;
}
