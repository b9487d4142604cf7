import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from './fakes/fake-services';
import { LIBRARY_SOUNDS } from './fixtures/catalog';
import { advanceTime, launchToHome, press, serveSounds } from './launch-app';

/** Returns services whose API serves `sounds`, and features the first one today. */
export function createLibraryServices(sounds = LIBRARY_SOUNDS) {
  const services = createFakeServices();
  serveSounds(services, sounds);
  return services;
}

export async function launchToLibrary(services = createLibraryServices()) {
  await launchToHome(services);
  await press('Library', 'tab');
  return services;
}

export async function launchToSoundDetail(
  title: string,
  services = createLibraryServices(),
) {
  await launchToLibrary(services);
  await press(new RegExp(`^${title},`));
  return services;
}

/** Returns the accessible name of each sound row, in order. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/, \d:\d\d/)
    .map(row => row.props['aria-label'] ?? row.props.accessibilityLabel);
}

export function getRowTitles(): string[] {
  return getRowLabels().map(label => label.split(',')[0]);
}

export async function searchLibrary(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search sounds'), query);
  await advanceTime();
}
