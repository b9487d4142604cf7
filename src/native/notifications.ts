import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifications, Reminder } from '../services/notifications';
import palettes from '../theme/palettes.json';

const CHANNEL_ID = 'daily-reminder';

async function isPermitted({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

async function scheduleReminder({
  timeMs,
  title,
  body,
  soundId,
}: Reminder): Promise<void> {
  // Notifee rejects a time that has passed since the reminder was planned.
  if (timeMs <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      title,
      body,
      data: soundId === null ? {} : { soundId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: palettes.light.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timeMs,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call it from the entry point: Notifee needs its background handler before any screen mounts. */
export function createNotifications(): Notifications {
  let pressListener: ((soundId: string) => void) | null = null;
  let pendingSoundId: string | null = null;
  // iOS reports the tap that launched the app as an ordinary event.
  let isLaunchPressUnread = Platform.OS === 'android';

  function deliverPendingPress(): void {
    if (pressListener && pendingSoundId !== null) {
      pressListener(pendingSoundId);
      pendingSoundId = null;
    }
  }

  function reportPress(notification: Notification | undefined): void {
    const soundId = notification?.data?.soundId;
    if (typeof soundId === 'string') {
      pendingSoundId = soundId;
      deliverPendingPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isPermitted),
    requestPermission: () => notifee.requestPermission().then(isPermitted),
    async scheduleReminders(reminders, channelName) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        sound: 'default',
      });
      await notifee.cancelTriggerNotifications();
      for (const reminder of reminders) {
        await scheduleReminder(reminder);
      }
    },
    cancelReminders: () => notifee.cancelAllNotifications(),
    subscribeToPress(listener) {
      pressListener = listener;
      deliverPendingPress();
      if (isLaunchPressUnread) {
        isLaunchPressUnread = false;
        notifee
          .getInitialNotification()
          .then(launchPress => reportPress(launchPress?.notification))
          .catch(console.warn);
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
