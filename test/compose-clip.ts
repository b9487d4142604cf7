import { MUX_DURATION_MS, RENDER_DURATION_MS } from './fakes/fake-media-engine';
import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { advanceTime } from './launch-app';
import { launchToResult } from './record-take';

/** Advances the clock past one render and one mux. */
export const waitForClip = () =>
  advanceTime(RENDER_DURATION_MS + MUX_DURATION_MS + 100);

/** Records the sound of the day, and waits on Result until composing ends. */
export async function launchToClip(services = createFakeServices()) {
  await launchToResult(services);
  await waitForClip();
  return services;
}

export const getPlayingClips = ({ VideoPlayer, mediaEngine }: FakeServices) =>
  VideoPlayer.getPlayingPaths().map(path => mediaEngine.readClip(path));
