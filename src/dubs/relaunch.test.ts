import {
  launchDubStore,
  launchWithDub,
  listDubFiles,
  listReferencedFiles,
  waitForJobs,
} from '../../test/dub-store';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/fake-services';
import { composeRequested, dubDeleted, dubEdited } from './dubs-slice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns services whose writes never finish from the one at `killIndex` on, as after a kill. */
function killAtWrite(services: FakeServices, killIndex: number) {
  let writeCount = 0;
  const guardWrites = <Service extends object>(
    service: Service,
    methodNames: (keyof Service)[],
  ) => ({
    ...service,
    ...Object.fromEntries(
      methodNames.map(name => [
        name,
        (...args: unknown[]) =>
          writeCount++ < killIndex
            ? (service[name] as Function)(...args)
            : new Promise(() => {}),
      ]),
    ),
  });
  return {
    wasKilled: () => writeCount > killIndex,
    services: {
      ...services,
      files: guardWrites(services.files, [
        'createDirectory',
        'copyFile',
        'moveFile',
        'deletePath',
      ]),
      storage: guardWrites(services.storage, ['setItem', 'removeItem']),
      mediaEngine: guardWrites(services.mediaEngine, [
        'renderVideo',
        'muxAudio',
        'createThumbnail',
      ]),
    },
  };
}

/** Records, edits, retakes and deletes. Returns the launch that follows a kill at each write. */
async function relaunchAfterEachKill() {
  const relaunches = [];
  for (let killIndex = 0; ; killIndex++) {
    const services = createFakeServices();
    const killer = killAtWrite(services, killIndex);
    const app = await launchDubStore(killer.services);
    for (const runStep of [
      () => app.recordTake(),
      () =>
        app.dispatch(dubEdited({ dubId: 'first', edits: { lookId: 'pop' } })),
      () => app.recordTake({ dubId: 'second', replacedDubId: 'first' }),
      () =>
        app.dispatch(dubEdited({ dubId: 'second', edits: { offsetMs: 40 } })),
      () => app.recordTake({ dubId: 'third' }),
      () => app.dispatch(dubDeleted({ dubId: 'third' })),
    ]) {
      if (!killer.wasKilled()) {
        runStep();
        await waitForJobs();
      }
    }
    app.stop();
    if (!killer.wasKilled()) {
      return relaunches;
    }
    relaunches.push(await launchDubStore(services));
  }
}

describe('after a kill at any write', () => {
  it('every file has a dub, and every dub has its files', async () => {
    const relaunches = await relaunchAfterEachKill();

    expect(relaunches.length).toBeGreaterThan(50);
    for (const app of relaunches) {
      expect(listDubFiles(app.services)).toEqual(
        listReferencedFiles(app.getDubs()),
      );
    }
  });

  it('each dub is playable, at the latest after Retry', async () => {
    for (const app of await relaunchAfterEachKill()) {
      for (const { id, status } of app.getDubs()) {
        if (status === 'failed') {
          app.dispatch(composeRequested({ dubId: id }));
          await waitForJobs();
        }
        expect(app.readClip(id).video.source).toBe(`${id} recording`);
      }
    }
  });

  it('a retake never loses both recordings', async () => {
    const dubCounts = (await relaunchAfterEachKill()).map(
      app => app.getDubs().length,
    );

    expect(dubCounts.slice(dubCounts.indexOf(1))).not.toContain(0);
  });
});

it('marks a dub that was composing as failed', async () => {
  const { services, recordTake, stop } = await launchDubStore();
  recordTake();
  await jest.advanceTimersByTimeAsync(500);
  stop();

  const app = await launchDubStore(services);

  expect(app.getDub().status).toBe('failed');
});

it('finishes an interrupted rebuild', async () => {
  const { services, dispatch, stop } = await launchWithDub();
  dispatch(dubEdited({ dubId: 'first', edits: { offsetMs: 200 } }));
  await jest.advanceTimersByTimeAsync(100);
  stop();

  const app = await launchDubStore(services);

  expect(app.readClip().audioTracks[0].offsetMs).toBe(200);
});

it('preserves the record and files of a dub that cannot be read', async () => {
  const { services, stop } = await launchWithDub();
  stop();
  services.storage.items.set('dubs/first', '{"formatVersion":2}');

  await launchDubStore(services);

  expect(services.storage.items.get('dubs/first')).toBe('{"formatVersion":2}');
  expect(listDubFiles(services)).toHaveLength(6);
});

it('rewrites no other dub to launch and store a new one', async () => {
  const { services, stop } = await launchWithDub();
  stop();
  services.storage.setItem.mockClear();

  (await launchDubStore(services)).recordTake({ dubId: 'second' });
  await waitForJobs();

  const writtenKeys = services.storage.setItem.mock.calls.map(([key]) => key);
  expect(writtenKeys).toContain('dubs/second');
  expect(writtenKeys).not.toContain('dubs/first');
});
