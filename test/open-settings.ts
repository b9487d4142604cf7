import { createFakeServices } from './fakes/fake-services';
import { launchToHome, press } from './launch-app';

/** Launches a fresh install and opens Settings. */
export async function launchToSettings(services = createFakeServices()) {
  await launchToHome(services);
  await press('Settings');
  return services;
}
