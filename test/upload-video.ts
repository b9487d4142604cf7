import { waitForClip } from './compose-clip';
import { createFakeServices } from './fakes/fake-services';
import { launchToHome, press } from './launch-app';
import { launchToCamera } from './record-take';

export const pickVideo = () => press('Use a video from my gallery');

/** Launches a fresh install, and dubs a gallery video from Camera. Ends on Result. */
export async function launchToGalleryDub(services = createFakeServices()) {
  await launchToCamera(services);
  await pickVideo();
  await waitForClip();
  return services;
}

/** Launches a fresh install, and picks a gallery video from My Dubs. */
export async function launchToSoundChooser(services = createFakeServices()) {
  await launchToHome(services);
  await press('My Dubs', 'tab');
  await pickVideo();
  return services;
}
