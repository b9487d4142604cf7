import { describe, expect, it } from 'vitest';
import { createDevelopmentSchedule } from '../dev/create-development-schedule.js';
import type { Manifest } from '../src/catalog/sound-schema.js';
import { startDevelopmentServer } from './support/start-process.js';
import { createTestDatabase } from './support/test-app.js';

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

describe('the development entry', () => {
  it('features a Pro sound today, given an empty database and no signing secret', async () => {
    const { url } = await createTestDatabase();
    const origin = await startDevelopmentServer({
      DATABASE_URL: url,
      MEDIA_SIGNING_SECRET: '',
    });

    const response = await fetch(`${origin}/manifest`);

    const { sounds, schedule } = (await response.json()) as Manifest;
    const today = new Date().toISOString().slice(0, 10);
    const soundId = schedule.find(({ date }) => date === today)?.soundId;
    expect(sounds.find(({ id }) => id === soundId)).toMatchObject({
      isFree: false,
      language: null,
    });
  });
});
