import { screen } from '@testing-library/react-native';
import {
  getPlayingClips,
  launchToClip,
  waitForClip,
} from '../../../test/compose-clip';
import { press } from '../../../test/launch-app';

async function launchToPlayer() {
  const services = await launchToClip();
  await press('Save to My Dubs');
  await press('The Last Slice, 0:06');
  return services;
}

it('saves the clip to the gallery', async () => {
  const { gallery, VideoPlayer } = await launchToPlayer();

  await press('Save to gallery');

  expect(gallery.saveVideo.mock.calls).toEqual([VideoPlayer.getPlayingPaths()]);
});

it('deletes the dub after a confirmation', async () => {
  await launchToPlayer();

  await press('Delete');
  await press('Delete dub');

  expect(screen.getByText('Your first dub goes here')).toBeVisible();
});

it('keeps the dub when the deletion is cancelled', async () => {
  const services = await launchToPlayer();

  await press('Delete');
  await press('Cancel');

  expect(getPlayingClips(services)).toHaveLength(1);
});

describe('Adjust', () => {
  it('plays one clip at a time', async () => {
    const services = await launchToPlayer();

    await press('Adjust');

    expect(getPlayingClips(services)).toHaveLength(1);
  });

  it('offers no Retake', async () => {
    await launchToPlayer();

    await press('Adjust');

    expect(screen.getByRole('button', { name: 'Look' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
  });

  it.each([
    ['Keep changes', 20],
    ['Discard changes', 0],
  ])(
    'returns on %s to a clip with an offset of %i ms',
    async (answer, expectedOffsetMs) => {
      const services = await launchToPlayer();
      await press('Adjust');
      await press('Sound later');
      await waitForClip();

      await press('Close');
      await press(answer);
      await waitForClip();

      expect(getPlayingClips(services)).toMatchObject([
        { audioTracks: [{ offsetMs: expectedOffsetMs }] },
      ]);
    },
  );
});
