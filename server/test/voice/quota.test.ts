import { describe, expect, it, vi } from 'vitest';
import { fixedToneSynthesizer } from '../../dev/fixed-tone-synthesizer.js';
import { createDialogue, LINE, type ApiClient } from '../support/api-client.js';
import { createTestApp, HOUR_MS } from '../support/test-app.js';

function generateDialogue(client: ApiClient, turnCount: number) {
  return client.post(
    '/voice/dialogue',
    createDialogue(Array(turnCount).fill('No.')),
  );
}

async function useLines(client: ApiClient, lineCount: number) {
  for (let count = 0; count < lineCount; count += 2) {
    await generateDialogue(client, 2);
  }
}

async function createAppWithSpy() {
  const synthesize = vi.fn(fixedToneSynthesizer.synthesize);
  return {
    synthesize,
    ...(await createTestApp({ speechSynthesizer: { synthesize } })),
  };
}

describe('a period', () => {
  it('is empty and starts now for a new install', async () => {
    const { client } = await createTestApp();

    expect(await client.getQuota()).toEqual({
      periodStart: '2027-01-15T12:00:00.000Z',
      used: 0,
      limit: 80,
      remainingCount: 80,
      resetsAt: '2027-02-15T12:00:00.000Z',
    });
  });

  it.each([
    ['2027-01-31T10:00Z', '2027-02-28T10:00:00.000Z'],
    ['2028-01-31T23:30Z', '2028-02-29T23:30:00.000Z'],
    ['2027-03-01T00:30Z', '2027-04-01T00:30:00.000Z'],
  ])(
    'that starts at %s resets at %s in any time zone',
    async (start, resetsAt) => {
      vi.stubEnv('TZ', 'America/Los_Angeles');
      const { client, setTime, advanceTime } = await createTestApp();
      setTime(start);
      await client.generateLine();
      advanceTime(HOUR_MS);

      expect(await client.getQuota()).toMatchObject({ used: 1, resetsAt });
    },
  );

  it.each([
    ['2027-02-15T11:59:59.999Z', 1],
    ['2027-02-15T12:00:00.000Z', 0],
  ])('at %s has %i used', async (time, used) => {
    const { client, setTime } = await createTestApp();
    await client.generateLine();
    setTime(time);

    expect(await client.getQuota()).toMatchObject({ used });
  });

  it('starts at the first generation after the previous one ended', async () => {
    const { client, setTime } = await createTestApp();
    await useLines(client, 80);
    setTime('2027-03-03T08:00Z');
    await client.getQuota();
    setTime('2027-03-05T09:00Z');

    const { body } = await client.generateLine();

    expect(body.quota).toMatchObject({
      periodStart: '2027-03-05T09:00:00.000Z',
      used: 1,
    });
  });
});

describe('charging', () => {
  it('costs 1 per dialogue turn', async () => {
    const { client } = await createTestApp();

    const { body } = await generateDialogue(client, 4);

    expect(body.quota).toMatchObject({ used: 4, remainingCount: 76 });
  });

  it('counts each install separately', async () => {
    const { client, createClient } = await createTestApp();
    await client.generateLine();

    expect((await createClient().getQuota()).used).toBe(0);
  });

  it('refuses the 81st line with the reset date, without synthesizing it', async () => {
    const { client, synthesize } = await createAppWithSpy();
    await useLines(client, 80);
    synthesize.mockClear();

    expect(await client.generateLine()).toMatchObject({
      status: 429,
      body: { code: 'quota_exceeded', resetsAt: '2027-02-15T12:00:00.000Z' },
    });
    expect(synthesize).not.toHaveBeenCalled();
  });

  it('refuses a 4-turn dialogue whole when 78 of 80 lines are used', async () => {
    const { client } = await createTestApp();
    await useLines(client, 78);

    expect((await generateDialogue(client, 4)).status).toBe(429);
    expect((await client.getQuota()).used).toBe(78);
  });

  it('charges nothing when synthesis fails', async () => {
    const { client, synthesize } = await createAppWithSpy();
    synthesize.mockRejectedValueOnce(new Error('Flite exited with code 1'));

    expect((await client.generateLine()).status).toBe(500);
    expect((await client.getQuota()).used).toBe(0);
  });

  it('charges nothing when the client disconnects during synthesis', async () => {
    const { client, synthesize } = await createAppWithSpy();
    const controller = new AbortController();
    synthesize.mockImplementationOnce(turns => {
      controller.abort();
      return fixedToneSynthesizer.synthesize(turns);
    });

    await client.post('/voice/line', LINE, { signal: controller.signal });

    expect((await client.getQuota()).used).toBe(0);
  });
});

describe('Idempotency-Key', () => {
  it('makes a repeat free, even at 80 used', async () => {
    const { client } = await createTestApp();
    await client.generateLine('first');
    await client.generateLine('second');
    await useLines(client, 78);

    expect(await client.generateLine('first')).toMatchObject({
      status: 200,
      body: { quota: { used: 80 } },
    });
  });

  it('charges 10 concurrent repeats once', async () => {
    const { client } = await createTestApp();

    await Promise.all(
      Array.from({ length: 10 }, () => client.generateLine('key')),
    );

    expect((await client.getQuota()).used).toBe(1);
  });

  it('is refused for another request', async () => {
    const { client } = await createTestApp();
    await client.generateLine('key');

    expect(
      await client.generateLine('key', { ...LINE, moodId: 'sad' }),
    ).toMatchObject({
      status: 422,
      body: { code: 'idempotency_key_reused' },
    });
  });

  it('charges the retry of a failed request', async () => {
    const { client, synthesize } = await createAppWithSpy();
    synthesize.mockRejectedValueOnce(new Error('Flite exited with code 1'));
    await client.generateLine('key');

    expect((await client.generateLine('key')).body.quota.used).toBe(1);
  });

  it('belongs to one install', async () => {
    const { client, createClient } = await createTestApp();
    await client.generateLine('key');

    expect((await createClient().generateLine('key')).body.quota.used).toBe(1);
  });

  it.each([
    [23, 1],
    [24, 2],
  ])('repeated after %i hours leaves %i used', async (hourCount, used) => {
    const { client, advanceTime } = await createTestApp();
    await client.generateLine('key');
    advanceTime(hourCount * HOUR_MS);

    expect((await client.generateLine('key')).body.quota.used).toBe(used);
  });
});
