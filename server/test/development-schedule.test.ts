import { describe, expect, it } from 'vitest';
import { createDevelopmentSchedule } from '../dev/create-development-schedule.js';

const SOUNDS = [
  { id: 'free', isFree: true, language: null },
  { id: 'french', isFree: false, language: 'fr' as const },
  { id: 'pro-a', isFree: false, language: null },
  { id: 'pro-b', isFree: false, language: null },
];

describe('createDevelopmentSchedule', () => {
  it('rotates the sounds that only Pro unlocks, from yesterday in UTC', () => {
    const schedule = createDevelopmentSchedule(
      SOUNDS,
      Date.parse('2027-01-15T23:59Z'),
    );

    expect(schedule.slice(0, 3)).toEqual([
      { date: '2027-01-14', soundId: 'pro-a' },
      { date: '2027-01-15', soundId: 'pro-b' },
      { date: '2027-01-16', soundId: 'pro-a' },
    ]);
  });

  it("keeps a date's sound when started a day later", () => {
    const schedule = createDevelopmentSchedule(
      SOUNDS,
      Date.parse('2027-01-16T00:00Z'),
    );

    expect(schedule).toContainEqual({ date: '2027-01-16', soundId: 'pro-a' });
  });
});
