import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from './fakes/fake-services';
import { advanceTime, launchToHome, press } from './launch-app';

/** Launches as a Pro user who has generated `usedCount` lines, and presses a create tile. */
export async function openVoiceScreen(
  tileName: 'AI line' | 'Dialogue',
  usedCount = 0,
) {
  const services = createFakeServices();
  services.billing.setPro(true);
  services.network.voiceApi.usedCount = usedCount;
  await launchToHome(services);
  await press('My sounds', 'tab');
  await press(tileName);
  return services;
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export const LINE = 'I meant to do that.';

export async function openWithLine(usedCount = 0) {
  const services = await openVoiceScreen('AI line', usedCount);
  await typeText('Your line', LINE);
  return services;
}
