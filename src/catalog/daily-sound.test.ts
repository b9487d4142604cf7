import { createSound } from '../../test/fixtures/catalog';
import { getDailySound } from './daily-sound';

const sounds = ['c', 'a', 'b'].map(id => createSound(id, id));

it('features the scheduled sound', () => {
  const schedule = [{ date: '2026-01-01', soundId: 'c' }];

  expect(getDailySound({ sounds, schedule }, '2026-01-01')?.id).toBe('c');
});

it.each([
  ['2026-01-01', 'a'],
  ['2026-01-02', 'b'],
  ['2026-01-04', 'a'],
  ['2025-12-31', 'c'],
])('without a schedule, features on %s the sound %s', (utcDate, expectedId) => {
  expect(getDailySound({ sounds, schedule: [] }, utcDate)?.id).toBe(expectedId);
});

it('falls back when the scheduled sound is not in the catalog', () => {
  const schedule = [{ date: '2026-01-02', soundId: 'removed' }];

  expect(getDailySound({ sounds, schedule }, '2026-01-02')?.id).toBe('b');
});

it('features nothing in an empty catalog', () => {
  expect(getDailySound({ sounds: [], schedule: [] }, '2026-01-01')).toBeNull();
});
