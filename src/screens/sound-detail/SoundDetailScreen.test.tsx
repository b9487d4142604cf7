import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createLibraryServices,
  getRowTitles,
  launchToSoundDetail,
} from '../../../test/browse-library';
import { createSound, DAILY_SOUND } from '../../../test/fixtures/catalog';
import { advanceTime, press, serveSounds } from '../../../test/launch-app';

const PAYWALL_TEXT = 'The whole sound library';

it('shows the transcript', async () => {
  await launchToSoundDetail('Fridge Raid');
  expect(
    screen.getByLabelText('Midnight, tiptoe, cheese on my mind.'),
  ).toBeOnTheScreen();
});

it('shows the elapsed time while it plays', async () => {
  await launchToSoundDetail('Monday Again');
  await press('Play Monday Again');
  await advanceTime(2300);
  expect(
    screen.getByText('0:02', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('plays from the position chosen on the waveform', async () => {
  const { audio } = await launchToSoundDetail('Monday Again');
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(400);
  expect(audio.getPlayingPaths()).toEqual(['audio-cache/monday-again.1.m4a']);
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 1 });
});

it('explains a sound without words', async () => {
  const beat = createSound('beat', 'Kitchen Disco', { transcript: [] });
  await launchToSoundDetail('Kitchen Disco', createLibraryServices([beat]));
  expect(screen.getByText('No words, all moves')).toBeOnTheScreen();
});

it('stops playing on Back', async () => {
  const { audio } = await launchToSoundDetail('Monday Again');
  await press('Play Monday Again');
  await press('Back');
  expect(audio.getPlayingPaths()).toEqual([]);
});

it('adds a favorite that Library shows', async () => {
  await launchToSoundDetail('Monday Again');
  await press('Add Monday Again to favorites');
  await press('Back');
  await press('Favorites', 'switch');
  expect(getRowTitles()).toEqual(['Monday Again']);
});

it.each([
  ['Fridge Raid', 1],
  ['Monday Again', 0],
])('offers Report only when AI-made: %s', async (title, expectedCount) => {
  await launchToSoundDetail(title);
  expect(screen.queryAllByLabelText('Report')).toHaveLength(expectedCount);
});

it.each(['Monday Again', 'Good Morning'])(
  'opens Camera for a free user with %s',
  async title => {
    await launchToSoundDetail(title);
    await press('Dub');
    expect(await screen.findByLabelText('Record')).toBeOnTheScreen();
  },
);

describe('a locked sound', () => {
  it('acceptance check 2: Dub opens Paywall', async () => {
    await launchToSoundDetail('Fridge Raid');
    await press('Dub');
    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('opens Paywall from Use on a video', async () => {
    await launchToSoundDetail('Fridge Raid');
    await press('Use on a video');
    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('opens Camera after the purchase', async () => {
    await launchToSoundDetail('Fridge Raid');
    await press('Dub');
    await press('Continue');
    await press('Let’s go');
    expect(await screen.findByLabelText('Record')).toBeOnTheScreen();
  });

  it('still previews', async () => {
    const { audio } = await launchToSoundDetail('Fridge Raid');
    await press('Play Fridge Raid');
    expect(audio.getPlayingPaths()).toEqual(['audio-cache/fridge-raid.1.m4a']);
  });
});

it('leads back to Library when the sound has left the catalog', async () => {
  const services = await launchToSoundDetail('Fridge Raid');
  serveSounds(services, [DAILY_SOUND]);
  act(() => services.device.setForeground(true));
  await advanceTime();
  expect(screen.getByText('This sound is gone')).toBeOnTheScreen();
  await press('Browse sounds');
  expect(getRowTitles()).toEqual(['The Last Slice']);
});
