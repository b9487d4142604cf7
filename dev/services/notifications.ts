import type { Notifications, Reminder } from '../../src/services/notifications';
import {
  getSwitch,
  isSwitchOn,
  setSwitch,
  subscribeToSwitch,
} from '../switches';

let pendingReminders: Reminder[] = [];

const hasPermission = async (): Promise<boolean> =>
  getSwitch('notificationPermission') === 'granted';

/** Displays nothing. The `reminderTap` switch stands in for a tap on the next reminder. */
export const notifications: Notifications = {
  hasPermission,
  requestPermission: hasPermission,
  async scheduleReminders(reminders) {
    pendingReminders = reminders;
  },
  async cancelReminders() {
    pendingReminders = [];
  },
  subscribeToPress: listener =>
    subscribeToSwitch('reminderTap', () => {
      if (isSwitchOn('reminderTap')) {
        setSwitch('reminderTap', '0');
        const soundId = pendingReminders[0]?.soundId;
        if (soundId) {
          listener(soundId);
        }
      }
    }),
};
