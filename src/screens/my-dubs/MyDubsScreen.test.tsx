import { screen } from '@testing-library/react-native';
import { waitForClip } from '../../../test/compose-clip';
import { launchDubStore, waitForJobs } from '../../../test/dub-store';
import { launchToHome, press, relaunchApp } from '../../../test/launch-app';
import { launchToResult } from '../../../test/record-take';

it('leads from its empty state to Camera', async () => {
  await launchToHome();
  await press('My Dubs', 'tab');

  await press('Dub today’s sound');

  expect(await screen.findByRole('button', { name: 'Record' })).toBeVisible();
});

it('lists stored dubs newest first', async () => {
  const earlierLaunch = await launchDubStore();
  for (const videoDurationMs of [2120, 5120, 3120]) {
    earlierLaunch.recordTake({
      dubId: String(videoDurationMs),
      videoDurationMs,
    });
    await waitForJobs();
  }
  earlierLaunch.stop();

  await launchToHome(earlierLaunch.services);
  await press('My Dubs', 'tab');

  expect(
    screen.getAllByText(/^0:0\d$/).map(text => text.props.children),
  ).toEqual(['0:03', '0:05', '0:02']);
});

it('shows the progress of a dub that is still composing', async () => {
  await launchToResult();

  await press('Save to My Dubs');

  expect(
    screen.getByRole('progressbar', { name: 'Making your clip' }),
  ).toBeVisible();
});

it('finishes a dub on Retry after the app was killed while composing it', async () => {
  await relaunchApp(await launchToResult());
  await press('My Dubs', 'tab');

  await press('Retry');
  await waitForClip();

  expect(
    screen.getByRole('button', { name: 'The Last Slice, 0:06' }),
  ).toBeVisible();
});
