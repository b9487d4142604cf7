import { screen } from '@testing-library/react-native';
import {
  getPlayingClips,
  launchToClip,
  waitForClip,
} from '../../../test/compose-clip';
import { advanceTime, press } from '../../../test/launch-app';
import { recordTake } from '../../../test/record-take';

it('opens My Dubs on Save to My Dubs', async () => {
  await launchToClip();

  await press('Save to My Dubs');

  expect(
    screen.getByRole('button', { name: 'The Last Slice, 0:06' }),
  ).toBeVisible();
});

it.each([
  ['Keep dub', '1 clip'],
  ['Discard dub', 'Your first dub goes here'],
])(
  'asks on Close, and %s leaves My Dubs showing "%s"',
  async (answer, expectedText) => {
    await launchToClip();

    await press('Close');
    await press(answer);
    await press('My Dubs', 'tab');

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('stays open when the question is cancelled', async () => {
  const services = await launchToClip();

  await press('Close');
  await press('Cancel');

  expect(getPlayingClips(services)).toHaveLength(1);
});

it('deletes the dub when Discard is confirmed', async () => {
  const { storage } = await launchToClip();

  await press('Discard');
  await press('Discard dub');

  expect(
    [...storage.items.keys()].filter(key => key.startsWith('dubs/')),
  ).toEqual([]);
});

it('closes without a question once the dub was shared', async () => {
  await launchToClip();
  await press('Share');

  await press('Close');

  expect(screen.getByRole('button', { name: 'Dub it' })).toBeVisible();
});

it('still asks after a cancelled share', async () => {
  const { shareSheet } = await launchToClip();
  shareSheet.shareVideo.mockResolvedValue('cancelled');
  await press('Share');

  await press('Close');

  expect(await screen.findByText('Keep this dub?')).toBeOnTheScreen();
});

it('keeps only the last take after a retake', async () => {
  await launchToClip();
  await press('Retake');
  await recordTake();
  await waitForClip();

  await press('Save to My Dubs');

  expect(screen.getByText('1 clip')).toBeVisible();
});

it('returns to the take when Camera is closed during a retake', async () => {
  const services = await launchToClip();
  await press('Retake');
  await advanceTime(100);

  await press('Close');

  expect(getPlayingClips(services)).toHaveLength(1);
});
