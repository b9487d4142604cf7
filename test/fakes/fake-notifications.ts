import type { Reminder } from '../../src/services/notifications';
import { createFakeEmitter } from './fake-emitter';

export function createFakeNotifications() {
  const press = createFakeEmitter<string>();
  let isPermitted = true;
  let pendingReminders: Reminder[] = [];
  let launchSoundId: string | null = null;
  return {
    hasPermission: jest.fn(async () => isPermitted),
    requestPermission: jest.fn(async () => isPermitted),
    scheduleReminders: jest.fn(async (reminders: Reminder[]) => {
      pendingReminders = reminders;
    }),
    cancelReminders: jest.fn(async () => {
      pendingReminders = [];
    }),
    subscribeToPress(listener: (soundId: string) => void) {
      if (launchSoundId !== null) {
        listener(launchSoundId);
        launchSoundId = null;
      }
      return press.subscribe(listener);
    },
    getReminders: () => pendingReminders,
    setPermission(isGranted: boolean) {
      isPermitted = isGranted;
    },
    /** While the app is not mounted, the tap is reported to the next launch. */
    pressReminder({ soundId }: Reminder) {
      if (press.listeners.size === 0) {
        launchSoundId = soundId;
      } else if (soundId !== null) {
        press.emit(soundId);
      }
    },
  };
}
