import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getPlayingClips, waitForClip } from '../../test/compose-clip';
import { createFakeServices } from '../../test/fakes/fake-services';
import { restoreVersion1Data } from '../../test/fixtures/stored-data';
import { launchApp, press, relaunchApp } from '../../test/launch-app';
import { launchToGalleryDub } from '../../test/upload-video';

describe('data in format version 1', () => {
  async function launchToMyDubs() {
    const services = createFakeServices();
    restoreVersion1Data(services);
    await launchApp(services);
    await press('My Dubs', 'tab');
    return services;
  }

  it('has no record that is set aside as unreadable', async () => {
    const { storage } = await launchToMyDubs();

    const keys = [...storage.items.keys()];

    expect(keys.filter(key => key.startsWith('unreadable/'))).toEqual([]);
  });

  it('plays a finished dub', async () => {
    const { VideoPlayer, files } = await launchToMyDubs();

    await press('Fridge Raid, 0:06');

    expect(VideoPlayer.getPlayingPaths().map(files.readFile)).toEqual([
      'the clip',
    ]);
  });

  it('finishes a failed dub on Retry', async () => {
    const services = await launchToMyDubs();

    await press('Retry');
    await waitForClip();
    await press('Garage drums, 0:04');

    expect(getPlayingClips(services)[0].video.source).toBe(
      'the stored gallery video',
    );
  });

  it('shows a report’s status', async () => {
    await launchToMyDubs();

    await press('Fridge Raid, 0:06');

    expect(screen.getByRole('button', { name: 'Report sent' })).toBeVisible();
  });
});

describe('after the app’s root directory moves', () => {
  async function relaunchFromNewRoot() {
    const services = await launchToGalleryDub();
    await press('Save to My Dubs');
    services.files.getUri.mockImplementation(path => `file:///moved/${path}`);
    await relaunchApp(services);
    await press('My Dubs', 'tab');
    return services;
  }

  it('loads a thumbnail from the new root', async () => {
    await relaunchFromNewRoot();

    const tile = screen.getByRole('button', { name: 'The Last Slice, 0:06' });

    expect(tile.findByType(Image).props.source.uri).toMatch(
      /^file:\/\/\/moved\/dubs\//,
    );
  });

  it('plays a dub with its sound', async () => {
    const services = await relaunchFromNewRoot();

    await press('The Last Slice, 0:06');

    expect(getPlayingClips(services)[0].audioTracks).toEqual([
      { source: '/media/the-last-slice.m4a', offsetMs: 0 },
    ]);
  });
});
