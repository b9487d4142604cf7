import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import {
  createSpeechPool,
  type SpeechPoolOptions,
} from '../../src/voice/speech-pool.js';
import { createTurn } from '../speech/synthesize-line.js';
import { countByStatus, LINE } from '../support/api-client.js';
import { createTestApp } from '../support/test-app.js';

async function createAppWithPool(options: Partial<SpeechPoolOptions> = {}) {
  const pool = createSpeechPool({
    workerUrl: new URL('scripted-worker.mjs', import.meta.url).href,
    workerCount: 1,
    queueLength: 1,
    logger: createLogger('silent'),
    ...options,
  });
  onTestFinished(pool.close);
  const { client } = await createTestApp({ speechSynthesizer: pool });
  const waitForWorker = () =>
    vi.waitFor(() => pool.synthesize([createTurn('0')]), 30_000);
  await waitForWorker();
  const generate = (text: string) =>
    client.post('/voice/line', { ...LINE, text });
  return { client, generate, waitForWorker };
}

describe('the speech pool', () => {
  it('answers a timeout with 503 and charges nothing', async () => {
    const { client, generate } = await createAppWithPool({ timeoutMs: 4000 });

    expect(await generate('Infinity')).toMatchObject({
      status: 503,
      body: { code: 'generation_timeout' },
    });
    expect((await client.getQuota()).used).toBe(0);
  });

  it.each([
    ['timed out', 'Infinity'],
    ['exited', 'exit'],
  ])('replaces a worker that %s', async (_, text) => {
    const { generate, waitForWorker } = await createAppWithPool({
      timeoutMs: 4000,
    });
    await generate(text);
    await waitForWorker();

    expect((await generate('0')).status).toBe(200);
  });

  it('refuses requests beyond its workers and queue', async () => {
    const { generate } = await createAppWithPool();

    const responses = await Promise.all(Array(5).fill('2000').map(generate));

    expect(countByStatus(responses)).toEqual({ 200: 2, 503: 3 });
  });

  it('refuses a request that waited for more than half of the timeout', async () => {
    const { generate } = await createAppWithPool({ timeoutMs: 6000 });

    const responses = await Promise.all(['4500', '4500'].map(generate));

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'overloaded',
      undefined,
    ]);
  });
});
