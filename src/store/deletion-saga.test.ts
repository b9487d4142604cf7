import {
  launchDubStore,
  launchWithDub,
  listDubFiles,
  waitForJobs,
} from '../../test/dub-store';
import type { FakeServices } from '../../test/fakes/fake-services';
import { DAILY_SOUND } from '../../test/fixtures/catalog';
import { selectIsPro } from '../billing/billing-slice';
import { audioRequested } from '../catalog/catalog-slice';
import {
  deletionRequested,
  selectLaunchStatus,
} from '../lifecycle/lifecycle-slice';
import { reminderRequested } from '../reminder/reminder-slice';
import { settingsChanged } from '../settings/settings-slice';
import { generationRequested } from '../voice/generation-slice';

type App = Awaited<ReturnType<typeof launchDubStore>>;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const EMPTY_DEVICE = { keys: [], paths: [] };

const listStoredData = ({ storage, files }: FakeServices) => ({
  keys: [...storage.items.keys()],
  paths: [...files.contents.keys()],
});

/** Offline, so that the relaunch caches no new catalog. */
async function deleteAllData(app: App) {
  app.services.network.setOnline(false);
  app.dispatch(deletionRequested());
  await waitForJobs();
}

/** Makes the next call of `method` take effect only after `delayMs`. */
function delayNextCall(method: jest.Mock, delayMs: number) {
  const runCall = method.getMockImplementation()!;
  method.mockImplementationOnce(async (...args) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return runCall(...args);
  });
}

it('erases the keys and files of a domain that it does not know', async () => {
  const app = await launchWithDub();
  app.services.storage.items.set('stickers', '[]');
  await app.services.files.createDirectory('stickers');
  app.services.files.createFile('stickers/cat.png', 'a cat');

  await deleteAllData(app);

  expect(listStoredData(app.services)).toEqual(EMPTY_DEVICE);
});

it('deletes the copy of the last shared clip', async () => {
  const app = await launchDubStore();

  await deleteAllData(app);

  expect(app.services.shareSheet.deleteSharedCopy).toHaveBeenCalledTimes(1);
});

it('cancels the reminder', async () => {
  const app = await launchDubStore();
  app.dispatch(reminderRequested());
  await waitForJobs();
  expect(app.services.notifications.getReminders()).toHaveLength(14);

  await deleteAllData(app);

  expect(app.services.notifications.getReminders()).toEqual([]);
});

it('keeps the install id', async () => {
  const app = await launchDubStore();
  app.services.secureStorage.items.set('installId', 'the install');

  await deleteAllData(app);

  expect(app.services.secureStorage.items.get('installId')).toBe('the install');
});

it('forgets the cached entitlement', async () => {
  const app = await launchDubStore();
  app.services.billing.setPro(true);
  await waitForJobs();
  expect(selectIsPro(app.getState())).toBe(true);
  jest
    .spyOn(app.services.billing, 'getEntitlement')
    .mockRejectedValue(new Error());

  await deleteAllData(app);

  expect(selectIsPro(app.getState())).toBe(false);
});

it('deletes on a disk too full for any write', async () => {
  const app = await launchWithDub();
  app.services.storage.setItem.mockRejectedValue(new Error('ENOSPC'));

  await deleteAllData(app);

  expect(listStoredData(app.services)).toEqual(EMPTY_DEVICE);
});

describe('writes nothing back', () => {
  it.each([0, 500, 1100])('from a compose that is %i ms old', async ageMs => {
    const app = await launchDubStore();
    app.recordTake();
    await jest.advanceTimersByTimeAsync(ageMs);

    await deleteAllData(app);

    expect(listStoredData(app.services)).toEqual(EMPTY_DEVICE);
  });

  it('from a line that is being generated', async () => {
    const app = await launchDubStore();
    const { routes } = app.services.network;
    const generateLine = jest.fn(routes['POST /voice/line']);
    routes['POST /voice/line'] = generateLine;
    delayNextCall(generateLine, 2000);
    app.dispatch(
      generationRequested({
        kind: 'ai_line',
        turns: [{ id: 'first', text: 'Phase one.', moodId: 'neutral' }],
        voices: { A: 'villain', B: 'villain' },
      }),
    );
    await jest.advanceTimersByTimeAsync(1000);
    expect(generateLine).toHaveBeenCalledTimes(1);

    await deleteAllData(app);

    expect(listStoredData(app.services)).toEqual(EMPTY_DEVICE);
  });

  it('from a record write in flight', async () => {
    const app = await launchDubStore();
    delayNextCall(app.services.storage.setItem, 2000);
    app.dispatch(settingsChanged({ speed: 2 }));

    await deleteAllData(app);

    expect(listStoredData(app.services)).toEqual(EMPTY_DEVICE);
  });

  it('from a download that ignores its abort signal', async () => {
    const app = await launchDubStore();
    const { files } = app.services;
    files.downloadFile.mockImplementationOnce(async (_url, path) => {
      await new Promise(resolve => setTimeout(resolve, 2000));
      files.createFile(path, 'the sound');
    });
    app.dispatch(audioRequested(DAILY_SOUND));
    await jest.advanceTimersByTimeAsync(100);

    await deleteAllData(app);

    expect(listStoredData(app.services)).toEqual(EMPTY_DEVICE);
  });

  it('from an async function between two of its writes', async () => {
    const app = await launchDubStore();
    const { files } = app.services;
    files.moveFile.mockClear();
    delayNextCall(files.createDirectory, 2000);
    app.recordTake();
    await jest.advanceTimersByTimeAsync(100);

    await deleteAllData(app);

    expect(files.moveFile).not.toHaveBeenCalled();
  });
});

it('fails rather than erase under a write that exceeds 30 s', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await launchDubStore();
  delayNextCall(app.services.storage.setItem, 60_000);
  app.dispatch(settingsChanged({ speed: 2 }));

  app.dispatch(deletionRequested());
  await jest.advanceTimersByTimeAsync(30_100);

  expect(selectLaunchStatus(app.getState())).toBe('deletionFailed');
});

describe('after a kill', () => {
  async function killDuring(getMethod: (services: FakeServices) => jest.Mock) {
    const app = await launchWithDub();
    getMethod(app.services).mockReturnValueOnce(new Promise(() => {}));
    await deleteAllData(app);
    app.stop();
    return launchDubStore(app.services);
  }

  it.each<[string, (services: FakeServices) => jest.Mock]>([
    ['removing the records', ({ storage }) => storage.removeMany],
    ['deleting the files', ({ files }) => files.deletePath],
    [
      'cancelling the reminder',
      ({ notifications }) => notifications.cancelReminders,
    ],
    ['removing the marker', ({ storage }) => storage.removeItem],
  ])('while %s, the next launch finishes', async (_step, getMethod) => {
    const app = await killDuring(getMethod);

    expect(listStoredData(app.services)).toEqual(EMPTY_DEVICE);
    expect(selectLaunchStatus(app.getState())).toBe('ready');
  });

  it('before the first write, the dub is whole', async () => {
    const app = await killDuring(({ storage }) => storage.setItem);

    expect(app.readClip().video.source).toBe('first recording');
  });

  it('on a full disk, no dub is left without its files', async () => {
    const app = await killDuring(({ storage, files }) => {
      storage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
      return files.deletePath;
    });

    expect(app.getDubs()).toEqual([]);
    expect(listDubFiles(app.services)).toEqual([]);
  });
});
