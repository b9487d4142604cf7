import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createLibraryServices,
  getRowTitles,
  searchLibrary,
} from '../../../test/browse-library';
import { createSound } from '../../../test/fixtures/catalog';
import {
  advanceTime,
  launchToHome,
  press,
  relaunchApp,
  serveSounds,
} from '../../../test/launch-app';
import { launchToResult } from '../../../test/record-take';

it('acceptance check 3: a free user dubs today’s Pro-only sound', async () => {
  await launchToHome();
  await press('Dub it');
  expect(await screen.findByLabelText('Record')).toBeOnTheScreen();
});

it('opens Sound detail from the day’s card', async () => {
  await launchToHome();
  await press(/The Last Slice · Dramatic/);
  expect(screen.getByRole('button', { name: 'Use on a video' })).toBeVisible();
});

it('opens Library on the chosen mood', async () => {
  await launchToHome(createLibraryServices());
  await press('Funny');
  expect(getRowTitles()).toEqual(['Monday Again', 'Le Croissant']);
});

it('clears an earlier search when the same mood is chosen again', async () => {
  await launchToHome(createLibraryServices());
  await press('Funny');
  await searchLibrary('xylophone');
  await press('Home', 'tab');
  await press('Funny');
  expect(getRowTitles()).toEqual(['Monday Again', 'Le Croissant']);
});

it.each([
  ['en', 'Good Morning'],
  ['fr', 'Le Croissant'],
])('offers in the language %s the line %s', async (language, expectedTitle) => {
  const services = await launchToHome(createLibraryServices());
  const settings = JSON.parse(services.storage.items.get('settings')!);
  settings.data.language = language;
  services.storage.items.set('settings', JSON.stringify(settings));
  await relaunchApp(services);
  expect(getRowTitles()).toEqual([expectedTitle]);
});

it('suggests free sounds before the first dub', async () => {
  await launchToHome(createLibraryServices());
  expect(screen.getByText('Start with a free sound')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday Again')).toBeOnTheScreen();
});

it('lists a dubbed sound as recently used after a relaunch', async () => {
  const services = await launchToResult(createLibraryServices());
  await relaunchApp(services);
  expect(screen.getByText('Recently used')).toBeOnTheScreen();
  expect(screen.getByLabelText('The Last Slice')).toBeOnTheScreen();
});

it('refreshes the catalog on a pull', async () => {
  const services = await launchToHome();
  const getControl = () => screen.UNSAFE_getByType(RefreshControl);
  serveSounds(services, [createSound('new', 'Brand New')]);
  act(() => getControl().props.onRefresh());
  expect(getControl().props.refreshing).toBe(true);
  await advanceTime();
  expect(getControl().props.refreshing).toBe(false);
  expect(screen.getByLabelText('Play Brand New')).toBeOnTheScreen();
});

it('says so when the catalog is empty', async () => {
  await launchToHome(createLibraryServices([]));
  expect(screen.getByText('No sounds yet')).toBeOnTheScreen();
});

it('opens Settings', async () => {
  await launchToHome();
  await press('Settings');
  expect(screen.getByText('Language')).toBeOnTheScreen();
});
