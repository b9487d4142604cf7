import { fireEvent, screen } from '@testing-library/react-native';
import { createUserSoundRecord } from '../../../test/fixtures/user-sounds';
import { advanceTime, press, relaunchApp } from '../../../test/launch-app';
import {
  launchToMySounds,
  listFileContents,
} from '../../../test/launch-my-sounds';

const LINE = createUserSoundRecord();
const IMPORT = createUserSoundRecord({
  id: 'beach',
  kind: 'imported',
  name: 'Beach day',
  createdAt: '2027-01-06T10:00:00.000Z',
});

async function pressMenuItem(title: string, itemName: string) {
  await press(`More for ${title}`);
  await press(itemName);
  await advanceTime(500);
}

it('lists sounds newest first', async () => {
  await launchToMySounds([LINE, IMPORT]);

  const playButtons = screen.getAllByRole('button', { name: /^Play / });

  expect(playButtons.map(button => button.props.accessibilityLabel)).toEqual([
    'Play Beach day',
    'Play My villain era',
  ]);
});

it('shows the voice and mood of a line', async () => {
  await launchToMySounds([LINE]);

  expect(screen.getByText('Villain · Dramatic · 0:06')).toBeVisible();
});

it('shows the remaining lines after a purchase', async () => {
  const { network } = await launchToMySounds([], { isPro: false });
  network.voiceApi.usedCount = 18;

  await press('AI line, Pro only');
  await press('Continue');
  await press('Let’s go');
  await press('Back');

  expect(screen.getByText('62 lines left')).toBeVisible();
});

it('plays only the sound that was pressed last', async () => {
  const { audio } = await launchToMySounds([LINE, IMPORT]);

  await press('Play Beach day');
  await press('Play My villain era');

  expect(audio.getPlayingPaths()).toEqual(['user-sounds/villain.m4a']);
});

it('records with the audio of the chosen sound', async () => {
  const { audio } = await launchToMySounds([LINE]);

  await press('Dub My villain era');
  await press('Record');
  await advanceTime(4000);

  expect(audio.getPlayingPaths()).toEqual(['user-sounds/villain.m4a']);
});

it('still plays a sound after Pro lapses', async () => {
  const { audio } = await launchToMySounds([LINE], { isPro: false });

  await press('Play My villain era');

  expect(audio.getPlayingPaths()).toEqual(['user-sounds/villain.m4a']);
});

it.each(['AI line', 'Dialogue', 'Import', 'Dub My villain era'])(
  'opens Paywall for a free user from "%s"',
  async label => {
    await launchToMySounds([LINE], { isPro: false });

    await press(`${label}, Pro only`);

    expect(
      await screen.findByRole('radio', { name: /Yearly/ }),
    ).toBeOnTheScreen();
  },
);

it('keeps a new name across a relaunch', async () => {
  const services = await launchToMySounds([LINE]);
  await pressMenuItem('My villain era', 'Rename');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Nap plan');
  await press('Save');
  await relaunchApp(services);
  await press('My sounds', 'tab');

  expect(screen.getByText('Nap plan')).toBeVisible();
});

it('deletes nothing until the deletion is confirmed', async () => {
  const services = await launchToMySounds([LINE]);

  await pressMenuItem('My villain era', 'Delete');

  expect(screen.getByText('Delete “My villain era”?')).toBeOnTheScreen();
  expect(listFileContents(services, 'user-sounds')).toEqual([
    'audio of villain',
  ]);
});

it('stops a deleted sound and invites a first line', async () => {
  const { audio } = await launchToMySounds([LINE]);
  await press('Play My villain era');

  await pressMenuItem('My villain era', 'Delete');
  await press('Delete sound');

  expect(audio.getPlayingPaths()).toEqual([]);
  expect(screen.getByText('Write your first line')).toBeOnTheScreen();
});

it('keeps a sound whose deletion fails, and says so', async () => {
  const services = await launchToMySounds([LINE]);
  services.storage.removeItem.mockRejectedValueOnce(new Error('I/O error'));

  await pressMenuItem('My villain era', 'Delete');
  await press('Delete sound');

  expect(
    screen.getByText('That sound couldn’t be deleted. Try again.'),
  ).toBeOnTheScreen();
  expect(listFileContents(services, 'user-sounds')).toEqual([
    'audio of villain',
  ]);
});

it('opens the report form for an AI sound', async () => {
  await launchToMySounds([LINE]);

  await pressMenuItem('My villain era', 'Report');

  expect(screen.getByText('Report this sound')).toBeOnTheScreen();
});

it('offers no report for an imported sound', async () => {
  await launchToMySounds([IMPORT]);

  await press('More for Beach day');

  expect(
    await screen.findByRole('button', { name: 'Rename' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
});
