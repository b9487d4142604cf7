import { screen } from '@testing-library/react-native';
import { launchToClip, waitForClip } from '../../../test/compose-clip';
import { press } from '../../../test/launch-app';
import { MediaError } from '../../services/media-engine';

it('saves the latest edits to the gallery while they are still being applied', async () => {
  const { gallery, mediaEngine } = await launchToClip();
  await press('Sound later');

  await press('Save to gallery');
  await waitForClip();

  const [savedPath] = gallery.saveVideo.mock.calls[0];
  expect(mediaEngine.readClip(savedPath).audioTracks[0].offsetMs).toBe(20);
  expect(screen.getByText('Saved to gallery')).toBeOnTheScreen();
});

it('shares the latest edits while they are still being applied', async () => {
  const { shareSheet, mediaEngine } = await launchToClip();
  await press('Sound earlier');

  await press('Share');
  await waitForClip();

  const [sharedPath] = shareSheet.shareVideo.mock.calls[0];
  expect(mediaEngine.readClip(sharedPath).audioTracks[0].offsetMs).toBe(-20);
});

it('disables Share while Save to gallery waits for the latest edits', async () => {
  await launchToClip();
  await press('Sound later');

  await press('Save to gallery');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('exports nothing when the latest edits cannot be applied', async () => {
  const { shareSheet, mediaEngine } = await launchToClip();
  mediaEngine.muxAudio.mockRejectedValue(
    new MediaError('failed', 'The mux failed.'),
  );
  await press('Sound later');

  await press('Share');
  await waitForClip();

  expect(shareSheet.shareVideo).not.toHaveBeenCalled();
  expect(
    screen.getByText('The clip couldn’t be shared. Try again.'),
  ).toBeOnTheScreen();
});

it('shows no error when the share sheet is cancelled', async () => {
  const { shareSheet } = await launchToClip();
  shareSheet.shareVideo.mockResolvedValue('cancelled');

  await press('Share');

  expect(screen.queryByText(/couldn’t/)).toBeNull();
  expect(
    screen.getByRole('button', { name: 'Share', busy: false }),
  ).toBeEnabled();
});

it('explains a refused gallery permission and offers the settings', async () => {
  const { gallery, device } = await launchToClip();
  gallery.saveVideo.mockResolvedValue('permission_denied');
  await press('Save to gallery');
  await screen.findByText('Allow access to your gallery');

  await press('Open settings');

  expect(device.openSettings).toHaveBeenCalledTimes(1);
});
