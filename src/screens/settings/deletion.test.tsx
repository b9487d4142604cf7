import { screen } from '@testing-library/react-native';
import { launchToClip } from '../../../test/compose-clip';
import { press, relaunchApp } from '../../../test/launch-app';
import { launchToSettings } from '../../../test/open-settings';

afterEach(() => jest.restoreAllMocks());

async function confirmDeletion() {
  await press('Delete all my data');
  await press('Continue');
  await press('Delete everything');
}

async function launchToFailedDeletion() {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await launchToSettings();
  services.storage.removeMany.mockRejectedValueOnce(new Error('I/O error'));
  await confirmDeletion();
  return services;
}

it('acceptance check 11: empties My Dubs and leaves the gallery copy', async () => {
  const { files, gallery } = await launchToClip();
  const galleryClips: string[] = [];
  gallery.saveVideo.mockImplementation(async path => {
    galleryClips.push(files.readFile(path));
    return 'saved';
  });
  await press('Save to gallery');
  await press('Save to My Dubs');
  await press('Home', 'tab');
  await press('Settings');

  await confirmDeletion();
  await press('Get started');
  await press('My Dubs', 'tab');

  expect(screen.getByText('Your first dub goes here')).toBeVisible();
  expect([...files.contents.keys()].join()).not.toContain('dubs/');
  expect(galleryClips).toHaveLength(1);
});

it('says that the month’s AI count remains', async () => {
  await launchToSettings();

  await press('Delete all my data');

  expect(screen.getByText('This month’s count of AI lines')).toBeOnTheScreen();
});

it('deletes nothing after the first confirmation alone', async () => {
  const services = await launchToSettings();

  await press('Delete all my data');
  await press('Continue');
  await press('Keep my data');
  await relaunchApp(services);

  expect(screen.getByRole('button', { name: 'Dub it' })).toBeVisible();
});

describe('a failure', () => {
  it('is shown', async () => {
    await launchToFailedDeletion();

    expect(screen.getByText('Not everything was deleted')).toBeVisible();
  });

  it('can be retried', async () => {
    await launchToFailedDeletion();

    await press('Retry');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });

  it('can be left, with the data that remains', async () => {
    await launchToFailedDeletion();

    await press('Not now');

    expect(screen.getByRole('button', { name: 'Dub it' })).toBeVisible();
  });
});
