import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, launchApp } from '../../test/launch-app';
import { showToast } from '../toast/show-toast';

it('offers a screen reader no alert before the first toast', async () => {
  await launchApp();

  expect(screen.queryByRole('alert')).toBeNull();
});

it('announces a toast once', async () => {
  await launchApp();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  act(() => showToast('success', 'Saved'));
  await advanceTime(3000);

  expect(announce.mock.calls).toEqual([['Saved']]);
});

it('hides an expired toast from a screen reader', async () => {
  await launchApp();
  act(() => showToast('success', 'Saved'));
  await screen.findByRole('alert', { name: 'Saved' });

  await advanceTime(3000);

  expect(screen.queryByRole('alert')).toBeNull();
});
