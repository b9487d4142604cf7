import { createFakeServices } from './fakes/fake-services';
import { createSound, DAILY_SOUND } from './fixtures/catalog';
import { launchToHome, press, serveSounds } from './launch-app';

/** Opens Paywall by tapping Dub on a Pro-only sound. */
export async function launchToPaywall(services = createFakeServices()) {
  serveSounds(services, [
    DAILY_SOUND,
    createSound('encore', 'Encore', { isFree: false }),
  ]);
  await launchToHome(services);
  await press('Library', 'tab');
  await press(/^Encore,/);
  await press('Dub');
  return services;
}
