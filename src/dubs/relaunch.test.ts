import {
  launchDubStore,
  launchWithDub,
  listDubFiles,
  waitForJobs,
} from '../../test/dub-store';
import { dubEdited } from './dubs-slice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
