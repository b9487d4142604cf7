import { createFakeServices } from '../../test/fakes/fake-services';
import { createManifest, DAILY_SOUND } from '../../test/fixtures/catalog';
import { DownloadError } from '../services/files';
import { createAppStore } from '../store/create-app-store';
import { audioRequested, selectAudioStatus } from './catalog-slice';

const CACHE_PATH = 'audio-cache/the-last-slice.1.m4a';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startStore(services = createFakeServices()) {
  const { store, startSagas } = createAppStore(services);
  const task = startSagas();
  await jest.advanceTimersByTimeAsync(0);
  return {
    services,
    stopSagas: () => task.cancel(),
    getStatus: () => selectAudioStatus(store.getState(), DAILY_SOUND),
    async requestAudio(sound = DAILY_SOUND) {
      store.dispatch(audioRequested(sound));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

function serveSounds(services, sounds) {
  services.network.routes['GET /manifest'] = () =>
    Response.json(createManifest(sounds));
}

function listCachedPaths({ files }) {
  return [...files.contents.keys()].filter(path =>
    path.startsWith('audio-cache/'),
  );
}

it('shares one download between callers', async () => {
  const { services, requestAudio, getStatus } = await startStore();
  await Promise.all([requestAudio(), requestAudio()]);
  expect(getStatus()).toBe('ready');
  expect(services.files.downloadFile).toHaveBeenCalledTimes(1);
});

it('uses the cached file offline after a relaunch', async () => {
  const { services, requestAudio, stopSagas } = await startStore();
  await requestAudio();
  stopSagas();
  services.network.setOnline(false);
  const relaunch = await startStore(services);
  await relaunch.requestAudio();
  expect(relaunch.getStatus()).toBe('ready');
});

it('never caches a truncated download', async () => {
  const { services, requestAudio, getStatus } = await startStore();
  services.files.downloadFile.mockImplementation(async (_url, path) => {
    services.files.createFile(path, 'half');
    throw new DownloadError(null, 'The connection was lost.');
  });
  await requestAudio();
  expect(getStatus()).toBe('offline');
  expect(listCachedPaths(services)).toEqual([]);
});

it('aborts a download after 15 s', async () => {
  const { services, requestAudio, getStatus } = await startStore();
  services.network.routes['GET /media'] = () => new Promise(() => {});
  await requestAudio();
  await jest.advanceTimersByTimeAsync(15_000);
  const [, , signal] = services.files.downloadFile.mock.lastCall as unknown[];
  expect(getStatus()).toBe('offline');
  expect(signal).toHaveProperty('aborted', true);
});

it('refreshes the manifest when the signature has expired', async () => {
  const { services, requestAudio } = await startStore();
  serveSounds(services, [{ ...DAILY_SOUND, audioUrl: '/media/a?renewed' }]);
  services.network.routes['GET /media'] = request =>
    request.url.endsWith('renewed')
      ? new Response('audio')
      : new Response(null, { status: 403 });
  await requestAudio();
  expect(services.files.readFile(CACHE_PATH)).toBe('audio');
});

it('fails when the renewed signature is refused too', async () => {
  const { services, requestAudio, getStatus } = await startStore();
  services.network.routes['GET /media'] = () =>
    new Response(null, { status: 403 });
  await requestAudio();
  expect(getStatus()).toBe('failed');
  expect(services.files.downloadFile).toHaveBeenCalledTimes(2);
});

it('does not cache a newer version’s audio under the requested version', async () => {
  const { services, requestAudio, getStatus } = await startStore();
  serveSounds(services, [
    { ...DAILY_SOUND, version: 2, audioUrl: '/media/a?renewed' },
  ]);
  services.network.routes['GET /media'] = request =>
    request.url.endsWith('renewed')
      ? new Response('audio')
      : new Response(null, { status: 404 });
  await requestAudio();
  expect(getStatus()).toBe('failed');
  expect(services.files.contents.has(CACHE_PATH)).toBe(false);
});

it('deletes earlier versions and removed sounds at the next launch', async () => {
  const { services, requestAudio, stopSagas } = await startStore();
  const secondVersion = { ...DAILY_SOUND, version: 2 };
  await requestAudio(DAILY_SOUND);
  await requestAudio({ ...DAILY_SOUND, id: 'removed' });
  stopSagas();
  serveSounds(services, [secondVersion]);
  const refreshingLaunch = await startStore(services);
  await refreshingLaunch.requestAudio(secondVersion);
  refreshingLaunch.stopSagas();

  await startStore(services);

  expect(listCachedPaths(services)).toEqual([
    'audio-cache/the-last-slice.2.m4a',
  ]);
});
