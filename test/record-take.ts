import { screen } from '@testing-library/react-native';
import { createFakeServices } from './fakes/fake-services';
import { advanceTime, launchToHome, press } from './launch-app';

const POLL_INTERVAL_MS = 100;
const TAKE_TIMEOUT_MS = 60_000;

/** Launches a fresh install and opens Camera on the sound of the day. */
export async function launchToCamera(services = createFakeServices()) {
  await launchToHome(services);
  await press('Dub it');
  await advanceTime(POLL_INTERVAL_MS);
  return services;
}

/** On Camera: presses Record and advances the clock until Camera closes. */
export async function recordTake() {
  await advanceTime(POLL_INTERVAL_MS);
  await press('Record');
  for (
    let elapsedMs = 0;
    screen.queryByTestId('viewfinder');
    elapsedMs += POLL_INTERVAL_MS
  ) {
    if (elapsedMs > TAKE_TIMEOUT_MS) {
      throw new Error(`The take did not end within ${TAKE_TIMEOUT_MS} ms.`);
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
}

/** Launches a fresh install and records the sound of the day in full. */
export async function launchToResult(services = createFakeServices()) {
  await launchToCamera(services);
  await recordTake();
  return services;
}
