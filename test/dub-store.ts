import { posix } from 'node:path';
import type { Dub } from '../src/dubs/dub';
import { selectDubById, selectDubIds } from '../src/dubs/dubs-slice';
import { takeRecorded, type Take } from '../src/dubs/take';
import { createAppStore } from '../src/store/create-app-store';
import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { createTake } from './fixtures/take';

/** Longer than any sequence of fake media jobs. */
const SETTLE_DURATION_MS = 5000;

export const waitForJobs = () =>
  jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

export const listDubFiles = ({ files }: FakeServices) =>
  [...files.contents.keys()]
    .filter(path => /^(dubs|temporary)\//.test(path))
    .sort();

export function listReferencedFiles(dubs: Dub[]) {
  const paths = dubs.flatMap(dub => [
    dub.videoPath,
    dub.audioPath,
    dub.posterPath,
    dub.render?.path,
    dub.outputPath,
    dub.thumbPath,
  ]);
  return [...new Set(paths)].filter(path => typeof path === 'string').sort();
}

/** Starts the real store and sagas without any screen. It needs fake timers. */
export async function launchDubStore(services = createFakeServices()) {
  const { store, startSagas } = createAppStore(services);
  const rootTask = startSagas();
  await waitForJobs();
  const getDub = (dubId = 'first') => selectDubById(store.getState(), dubId)!;

  return {
    services,
    dispatch: store.dispatch,
    getState: store.getState,
    getDub,
    getDubs: () => selectDubIds(store.getState()).map(dubId => getDub(dubId)),
    readClip: (dubId?: string) =>
      services.mediaEngine.readClip(getDub(dubId).outputPath!),
    stop: () => rootTask.cancel(),
    recordTake(overrides: Partial<Take> = {}) {
      const take = createTake(overrides);
      services.files.directories.add(posix.dirname(take.sound.audioPath));
      services.files.contents.set(take.sound.audioPath, 'the sound');
      services.files.contents.set(take.videoPath, `${take.dubId} recording`);
      store.dispatch(takeRecorded(take));
    },
  };
}

/** Returns a store that holds one composed, unconfirmed dub with the id `first`. */
export async function launchWithDub(overrides: Partial<Take> = {}) {
  const app = await launchDubStore();
  app.recordTake(overrides);
  await waitForJobs();
  return app;
}
