import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createLibraryServices,
  getRowLabels,
  getRowTitles,
  launchToLibrary,
  searchLibrary,
} from '../../../test/browse-library';
import { createSound } from '../../../test/fixtures/catalog';
import { advanceTime, press, relaunchApp } from '../../../test/launch-app';

it('acceptance check 1: a fresh install lists the catalog with locks, and no dubs', async () => {
  await launchToLibrary();
  expect(getRowLabels()).toEqual([
    'The Last Slice, Dramatic, 0:06, Free today',
    'Monday Again, Funny, 0:06',
    'Fridge Raid, Hype, 0:06, Pro only',
    'Good Morning, Sweet, 0:06, English',
    'Le Croissant, Funny, 0:06, Français, Pro only',
  ]);
  await press('My Dubs', 'tab');
  expect(screen.getByText('Your first dub goes here')).toBeOnTheScreen();
});

it('removes every lock for a Pro user', async () => {
  const { billing } = await launchToLibrary();
  act(() => billing.setPro(true));
  await advanceTime();
  expect(screen.queryAllByLabelText(/Pro only/)).toEqual([]);
});

it('mounts 10 rows of a catalog of 600 at first', async () => {
  const sounds = Array.from({ length: 600 }, (_, index) =>
    createSound(`sound-${index}`, `Sound ${index}`),
  );
  await launchToLibrary(createLibraryServices(sounds));
  expect(getRowTitles()).toHaveLength(10);
});

describe('search', () => {
  it('acceptance check 4: "pizza" lists the sound whose transcript has "Pizza"', async () => {
    await launchToLibrary();
    await searchLibrary('pizza');
    expect(getRowTitles()).toEqual(['The Last Slice']);
  });

  it('shows the matching words of a transcript', async () => {
    await launchToLibrary();
    await searchLibrary('mange');
    expect(screen.getByText('Qui a mangé mon croissant ?')).toBeOnTheScreen();
    expect(screen.getByText('mangé')).toBeOnTheScreen();
  });

  it('announces the number of matches once typing pauses', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    await launchToLibrary();
    announce.mockClear();
    await searchLibrary('p');
    await searchLibrary('pizza');
    await advanceTime(800);
    expect(announce.mock.calls).toEqual([['1 sound']]);
  });

  it('says when no sound matches', async () => {
    await launchToLibrary();
    await searchLibrary('xylophone');
    expect(screen.getByText('No sounds match')).toBeOnTheScreen();
  });

  it.each(['Clear search', 'Show all sounds'])(
    'lists everything again after %s',
    async buttonName => {
      await launchToLibrary();
      await searchLibrary('xylophone');
      await press(buttonName);
      expect(getRowTitles()).toHaveLength(5);
    },
  );

  it('searches within the selected mood', async () => {
    await launchToLibrary();
    await press('Sweet', 'radio');
    await searchLibrary('monday');
    expect(getRowTitles()).toEqual(['Good Morning']);
  });
});

describe('favorites', () => {
  it('keeps a favorite across a relaunch', async () => {
    const services = await launchToLibrary();
    await press('Add Fridge Raid to favorites');
    await relaunchApp(services);
    await press('Library', 'tab');
    await press('Favorites', 'switch');
    expect(getRowTitles()).toEqual(['Fridge Raid']);
  });

  it('shows the empty state once the last favorite is removed', async () => {
    await launchToLibrary();
    await press('Add Fridge Raid to favorites');
    await press('Favorites', 'switch');
    await press('Remove Fridge Raid from favorites');
    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });

  it('says when a favorite could not be saved', async () => {
    const { storage } = await launchToLibrary();
    storage.setItem.mockRejectedValue(new Error('ENOSPC'));
    await press('Add Fridge Raid to favorites');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('preview', () => {
  it('plays one sound at a time, locked or not', async () => {
    const { audio } = await launchToLibrary();
    await press('Play Monday Again');
    await press('Play Fridge Raid');
    expect(audio.getPlayingPaths()).toEqual(['audio-cache/fridge-raid.1.m4a']);
  });

  it('stops when another tab opens', async () => {
    const { audio } = await launchToLibrary();
    await press('Play Monday Again');
    await press('Home', 'tab');
    expect(audio.getPlayingPaths()).toEqual([]);
  });

  it('stops when a search hides its row', async () => {
    const { audio } = await launchToLibrary();
    await press('Play Monday Again');
    await searchLibrary('pizza');
    expect(audio.getPlayingPaths()).toEqual([]);
  });
});
