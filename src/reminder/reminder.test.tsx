import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/fake-services';
import { createSound, DAILY_SOUND } from '../../test/fixtures/catalog';
import {
  advanceTime,
  launchApp,
  press,
  relaunchApp,
  serveSounds,
} from '../../test/launch-app';
import { launchToSettings } from '../../test/open-settings';

const toggleReminder = () => press('Sound of the day', 'switch');
const getToggle = () =>
  screen.getByRole('switch', { name: 'Sound of the day' });
const getNextTime = ({ notifications }) =>
  new Date(notifications.getReminders()[0].timeMs).toISOString();

async function launchWithReminder(services = createFakeServices()) {
  await launchToSettings(services);
  await toggleReminder();
  return services;
}

async function launchWithRefusedPermission() {
  const services = createFakeServices();
  services.notifications.setPermission(false);
  return launchWithReminder(services);
}

async function returnToApp({ device }) {
  act(() => device.setForeground(false));
  act(() => device.setForeground(true));
  await advanceTime();
}

it('names each day’s sound', async () => {
  const services = createFakeServices();
  serveSounds(services, [
    createSound('a', 'Encore'),
    createSound('b', 'Bravo'),
  ]);

  await launchWithReminder(services);

  expect(services.notifications.getReminders().slice(0, 2)).toMatchObject([
    { title: 'Today’s sound: Encore', soundId: 'a' },
    { title: 'Today’s sound: Bravo', soundId: 'b' },
  ]);
});

it('cancels the reminders when it is turned off', async () => {
  const { notifications } = await launchWithReminder();

  await toggleReminder();

  expect(notifications.getReminders()).toEqual([]);
});

it('moves to a time picked on a 12-hour clock', async () => {
  const services = await launchWithReminder();

  await press(/^Time/);
  await press('AM', 'radio');
  await press('12', 'radio');
  await press('45', 'radio');

  expect(getNextTime(services)).toBe('2027-01-11T00:45:00.000Z');
});

it('moves to a time picked on a 24-hour clock', async () => {
  const services = createFakeServices();
  services.device.getLocale.mockReturnValue('en-GB');
  await launchWithReminder(services);

  await press(/^Time/);
  await press('21', 'radio');

  expect(getNextTime(services)).toBe('2027-01-10T21:00:00.000Z');
});

it('follows a change of time zone', async () => {
  const services = await launchWithReminder();

  services.device.getTimeZone.mockReturnValue('Europe/Berlin');
  await returnToApp(services);

  expect(getNextTime(services)).toBe('2027-01-10T17:00:00.000Z');
});

it('follows a change of language', async () => {
  const services = createFakeServices();
  const title = { ...DAILY_SOUND.title, de: 'Das letzte Stück' };
  serveSounds(services, [{ ...DAILY_SOUND, title }]);
  await launchWithReminder(services);

  await press(/^Language/);
  await press('Deutsch', 'radio');

  expect(services.notifications.getReminders()[0].title).toContain(
    'Das letzte Stück',
  );
});

it('follows a change of the catalog', async () => {
  const services = await launchWithReminder();

  serveSounds(services, [createSound('encore', 'Encore')]);
  await returnToApp(services);

  expect(services.notifications.getReminders()[0].soundId).toBe('encore');
});

it('renews the reminders at a later launch', async () => {
  const services = await launchWithReminder();

  jest.setSystemTime(new Date('2027-02-01T12:00:00Z'));
  await relaunchApp(services);

  expect(getNextTime(services)).toBe('2027-02-01T18:00:00.000Z');
});

it('reports a failure to schedule', async () => {
  const services = await launchToSettings();
  services.notifications.scheduleReminders.mockRejectedValue(new Error());

  await toggleReminder();

  expect(screen.getByText(/reminder couldn’t be updated/)).toBeOnTheScreen();
});

describe('a tap', () => {
  it('opens the sound', async () => {
    const { notifications } = await launchWithReminder();

    act(() => notifications.pressReminder(notifications.getReminders()[0]));
    await advanceTime();

    expect(
      screen.getByRole('button', { name: 'Use on a video' }),
    ).toBeVisible();
    expect(screen.getByText('The Last Slice')).toBeVisible();
  });

  it('opens the sound from a cold start', async () => {
    const services = await launchWithReminder();
    const { notifications } = services;
    screen.unmount();

    notifications.pressReminder(notifications.getReminders()[0]);
    await launchApp(services);

    expect(
      screen.getByRole('button', { name: 'Use on a video' }),
    ).toBeVisible();
    expect(screen.getByText('The Last Slice')).toBeVisible();
  });
});

describe('without the permission', () => {
  it('leaves the toggle off', async () => {
    const { notifications } = await launchWithRefusedPermission();

    expect(getToggle()).not.toBeChecked();
    expect(notifications.getReminders()).toEqual([]);
  });

  it('offers the system settings', async () => {
    const { device } = await launchWithRefusedPermission();

    await press('Open settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  it('turns on when the user returns with it granted', async () => {
    const services = await launchWithRefusedPermission();

    services.notifications.setPermission(true);
    await returnToApp(services);

    expect(getToggle()).toBeChecked();
  });

  it('turns off when the user returns with it withdrawn', async () => {
    const services = await launchWithReminder();

    services.notifications.setPermission(false);
    await returnToApp(services);

    expect(getToggle()).not.toBeChecked();
  });
});
