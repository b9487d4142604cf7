import { act, fireEvent, screen } from '@testing-library/react-native';
import { getPlayingClips, waitForClip } from '../../../test/compose-clip';
import { listDubFiles } from '../../../test/dub-store';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { createSound, DAILY_SOUND } from '../../../test/fixtures/catalog';
import { restoreVersion1Data } from '../../../test/fixtures/stored-data';
import {
  advanceTime,
  launchApp,
  press,
  serveSounds,
} from '../../../test/launch-app';
import { launchToSoundChooser, pickVideo } from '../../../test/upload-video';

const SOUNDS = [
  DAILY_SOUND,
  createSound('monday', 'Monday Again', { transcript: [] }),
  createSound('villain', 'Villain Era', { transcript: [], isFree: false }),
];

function launchWithSounds() {
  const services = createFakeServices();
  serveSounds(services, SOUNDS);
  return launchToSoundChooser(services);
}

async function launchWithUserSound({ isPro }: { isPro: boolean }) {
  const services = createFakeServices();
  services.billing.setPro(isPro);
  restoreVersion1Data(services);
  await launchApp(services);
  await press('My Dubs', 'tab');
  await pickVideo();
  return services;
}

async function search(query: string) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), query);
  await advanceTime();
}

it('lists locked sounds after those that the user can dub', async () => {
  const services = createFakeServices();
  serveSounds(services, [
    DAILY_SOUND,
    createSound('alarm', 'Alarm', { isFree: false }),
    createSound('monday', 'Monday'),
  ]);

  await launchToSoundChooser(services);

  expect(
    screen.getAllByText(/^(Alarm|Monday)$/).map(text => text.props.children),
  ).toEqual(['Monday', 'Alarm']);
});

it('gives the video the chosen sound as its only audio track', async () => {
  const services = await launchWithSounds();

  await press(/^Monday Again, /);
  await waitForClip();

  expect(getPlayingClips(services)).toMatchObject([
    {
      video: { source: 'gallery video', trimStartMs: 0, speed: 1 },
      audioTracks: [{ source: '/media/monday.m4a', offsetMs: 0 }],
    },
  ]);
});

it('finds a sound by its words', async () => {
  await launchWithSounds();

  await search('pizza');

  expect(screen.getByText('The Last Slice')).toBeVisible();
  expect(screen.queryByText('Monday Again')).toBeNull();
});

it('says when no sound matches', async () => {
  await launchWithSounds();

  await search('xylophone');

  expect(screen.getByText('No sounds match')).toBeVisible();
});

it('previews a sound without choosing it', async () => {
  const { audio, mediaEngine } = await launchWithSounds();

  await press('Play Monday Again');
  await advanceTime(100);

  expect(audio.getPlayingPaths()).toEqual(['audio-cache/monday.1.m4a']);
  expect(mediaEngine.renderVideo).not.toHaveBeenCalled();
});

it('opens Paywall for a locked sound', async () => {
  const { mediaEngine } = await launchWithSounds();

  await press(/^Villain Era, .*Pro only$/);
  await waitForClip();

  expect(screen.getByRole('button', { name: /^Restore/ })).toBeVisible();
  expect(mediaEngine.renderVideo).not.toHaveBeenCalled();
});

it('keeps the video for another try after an offline download', async () => {
  const services = await launchWithSounds();
  act(() => services.network.setOnline(false));
  await press(/^Monday Again, /);
  expect(screen.getByText('Connect to download this sound')).toBeOnTheScreen();

  act(() => services.network.setOnline(true));
  await press(/^Monday Again, /);
  await waitForClip();

  expect(getPlayingClips(services)).toHaveLength(1);
});

it('leaves no file when the user goes back', async () => {
  const services = await launchWithSounds();

  await press('Back');

  expect(listDubFiles(services)).toEqual([]);
});

describe('the user’s own sound', () => {
  it('can be dubbed with Pro', async () => {
    const services = await launchWithUserSound({ isPro: true });

    await press(/^My grand entrance, /);
    await waitForClip();

    expect(getPlayingClips(services)[0].audioTracks).toEqual([
      { source: 'the user sound', offsetMs: 0 },
    ]);
  });

  it('opens Paywall after Pro lapses', async () => {
    await launchWithUserSound({ isPro: false });

    await press(/^My grand entrance, .*Pro only$/);

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeVisible();
  });

  it('is found by its words', async () => {
    await launchWithUserSound({ isPro: true });

    await search('ARRIVED');

    expect(screen.getByText('My grand entrance')).toBeVisible();
  });
});
