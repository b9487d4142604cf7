import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  timeMs: Date.parse('2100-01-01T09:00Z'),
  title: 'Title',
  body: 'Body',
  soundId: 'encore',
};
const notification = { data: { soundId: 'encore' } };

beforeEach(() => jest.clearAllMocks());

it('schedules an inexact alarm with the app’s icon', async () => {
  await createNotifications().scheduleReminders([REMINDER], 'Daily reminder');

  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      {
        data: { soundId: 'encore' },
        android: { smallIcon: 'ic_notification' },
      },
      {
        timestamp: 4102477200000,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ],
  ]);
});

it('skips a reminder whose time has passed', async () => {
  await createNotifications().scheduleReminders(
    [{ ...REMINDER, timeMs: 0 }],
    'Daily reminder',
  );

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('treats a blocked Android channel as a refused permission', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createNotifications().hasPermission()).toBe(false);
});

it('reports a tap made without a subscriber to the next one only', async () => {
  const { subscribeToPress } = createNotifications();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const listener = jest.fn();

  await handleEvent({ type: EventType.PRESS, detail: { notification } });
  subscribeToPress(listener)();
  subscribeToPress(listener);

  expect(listener.mock.calls).toEqual([['encore']]);
});

it('ignores the delivery of a reminder', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToPress(listener);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({ type: EventType.DELIVERED, detail: { notification } });

  expect(listener).not.toHaveBeenCalled();
});

it('reports the tap that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });

  const soundId = await new Promise(createNotifications().subscribeToPress);

  expect(soundId).toBe('encore');
});
