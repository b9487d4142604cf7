import fc from 'fast-check';
import {
  launchDubStore,
  listDubFiles,
  listReferencedFiles,
  waitForJobs,
} from '../../test/dub-store';
import { createFakeServices } from '../../test/fakes/fake-services';
import { killAtOperation } from '../../test/kill-services';
import { composeRequested, dubDeleted, dubEdited } from './dubs-slice';

const STEP_TYPES = [
  'record',
  'upload',
  'retake',
  'look',
  'offset',
  'delete',
] as const;

interface Step {
  type: (typeof STEP_TYPES)[number];
  /** A short pause makes the next step overlap this one's jobs. */
  pauseMs: number;
}

type App = Awaited<ReturnType<typeof launchDubStore>>;

const SETTLED_SCENARIO = (
  ['record', 'look', 'retake', 'offset', 'upload', 'look', 'delete'] as const
).map(type => ({ type, pauseMs: 2000 }));

/** Each has every step type once, after a first dub. */
const SEEDED_SCENARIOS = fc
  .sample(
    fc.noBias(
      fc.tuple(
        fc.constantFrom('record' as const, 'upload' as const),
        fc.shuffledSubarray([...STEP_TYPES], { minLength: 6 }),
        fc.array(fc.constantFrom(0, 500, 1150, 2000), {
          minLength: 7,
          maxLength: 7,
        }),
      ),
    ),
    { seed: 1, numRuns: 6 },
  )
  .map(([firstType, types, pausesMs]) =>
    [firstType, ...types].map((type, index) => ({
      type,
      pauseMs: pausesMs[index],
    })),
  );

/** Runs `steps` until the kill. Returns each stored performance as the ids of its takes. */
async function runSteps(app: App, steps: Step[], wasKilled: () => boolean) {
  const performances: string[][] = [];
  for (const [index, { type, pauseMs }] of steps.entries()) {
    if (wasKilled()) {
      break;
    }
    const newDubId = `dub-${index}`;
    const dubId = performances.at(-1)?.at(-1) ?? 'missing';
    if (type === 'record' || type === 'upload') {
      const sourceType = type === 'record' ? 'camera' : 'gallery';
      app.recordTake({ dubId: newDubId, sourceType });
      performances.push([newDubId]);
    } else if (type === 'retake') {
      app.recordTake({ dubId: newDubId, replacedDubId: dubId });
      performances.at(-1)?.push(newDubId);
    } else if (type === 'delete') {
      app.dispatch(dubDeleted({ dubId }));
      performances.pop();
    } else {
      const edits =
        type === 'look' ? { lookId: 'pop' as const } : { offsetMs: 40 };
      app.dispatch(dubEdited({ dubId, edits }));
    }
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  await waitForJobs();
  const writtenKeys = app.services.storage.setItem.mock.calls.map(
    ([key]) => key,
  );
  return performances.filter(dubIds =>
    dubIds.some(dubId => writtenKeys.includes(`dubs/${dubId}`)),
  );
}

/** Runs `steps` once per operation, kills the app there, and relaunches it. */
async function relaunchAfterEachKill(steps: Step[]) {
  const outcomes = [];
  for (let killIndex = 0; ; killIndex++) {
    const services = createFakeServices();
    const killer = killAtOperation(services, killIndex);
    const killedApp = await launchDubStore(killer.services);
    const performances = await runSteps(
      { ...killedApp, services },
      steps,
      killer.wasKilled,
    );
    killedApp.stop();
    if (!killer.wasKilled()) {
      return outcomes;
    }
    outcomes.push({ app: await launchDubStore(services), performances });
  }
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

describe.each(
  [SETTLED_SCENARIO, ...SEEDED_SCENARIOS].map(steps => ({
    name: steps.map(step => step.type).join(', '),
    steps,
  })),
)('after a kill at any operation of: $name', ({ steps }) => {
  let outcomes: Awaited<ReturnType<typeof relaunchAfterEachKill>>;

  beforeAll(async () => {
    outcomes = await relaunchAfterEachKill(steps);
  }, 60_000);
  afterAll(() => outcomes.forEach(({ app }) => app.stop()));

  it('every file has a dub, and every dub has its files', () => {
    expect(outcomes.length).toBeGreaterThan(40);
    for (const { app } of outcomes) {
      expect(listDubFiles(app.services)).toEqual(
        listReferencedFiles(app.getDubs()),
      );
    }
  });

  it('each stored performance that was not deleted still has a take', () => {
    for (const { app, performances } of outcomes) {
      const lostPerformances = performances.filter(
        dubIds => !dubIds.some(dubId => app.getDub(dubId)),
      );
      expect(lostPerformances).toEqual([]);
    }
  });

  it('each dub is playable, at the latest after Retry', async () => {
    for (const { app } of outcomes) {
      for (const { id, status } of app.getDubs()) {
        if (status === 'failed') {
          app.dispatch(composeRequested({ dubId: id }));
          await waitForJobs();
        }
        expect(app.readClip(id).video.source).toContain(`${id} recording`);
      }
    }
  }, 60_000);
});
