import { act, screen } from '@testing-library/react-native';
import { advanceTime, press } from '../../test/launch-app';
import { launchToSettings } from '../../test/open-settings';

it('hides the screen behind it from a screen reader', async () => {
  await launchToSettings();

  await press(/^Language/);

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it('closes on Android’s Back and leaves the screen open', async () => {
  const { device } = await launchToSettings();
  await press(/^Language/);

  act(() => device.pressBack());
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
