import { describe, expect, it } from 'vitest';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { runTransaction } from '../src/database/run-transaction.js';
import {
  createTestApp,
  createTestDatabase,
  HOUR_MS,
} from './support/test-app.js';

describe('migrateDatabase', () => {
  it('succeeds in each of four concurrent calls on an empty database', async () => {
    const { url } = await createTestDatabase();

    const results = await Promise.allSettled(
      [url, url, url, url].map(migrateDatabase),
    );

    expect(results.filter(result => result.status === 'rejected')).toEqual([]);
  });
});

describe('runTransaction', () => {
  it('releases the connection when BEGIN fails', async () => {
    const { database } = await createTestApp();
    const invalidConfig = { isolationLevel: 'invalid' as 'serializable' };

    await expect(
      runTransaction(database, async () => {}, invalidConfig),
    ).rejects.toThrow();

    expect(database.$client.idleCount).toBe(1);
  });

  it('rejects without ending the process when its connection is lost', async () => {
    const { database, startOutage } = await createTestApp();

    await expect(runTransaction(database, startOutage)).rejects.toThrow(
      'Failed query',
    );
  });
});

describe('during a database outage', () => {
  it('GET /health answers 503', async () => {
    const { app, startOutage } = await createTestApp();
    await startOutage();

    const response = await app.request('/health');

    expect(response.status).toBe(503);
    expect(await response.json()).toMatchObject({
      code: 'service_unavailable',
    });
  });

  it('GET /manifest answers 503 when nothing is cached', async () => {
    const { app, startOutage } = await createTestApp();
    await startOutage();

    expect((await app.request('/manifest')).status).toBe(503);
  });

  it('a cached catalog and its audio stay available, with renewed URLs', async () => {
    const { app, publish, getFirstSound, advanceTime, startOutage } =
      await createTestApp();
    await publish();
    await app.request((await getFirstSound()).audioUrl);
    await startOutage();
    advanceTime(72 * HOUR_MS);

    const response = await app.request((await getFirstSound()).audioUrl);

    expect(response.status).toBe(200);
  });
});

describe('after a database outage', () => {
  it.each(['/health', '/manifest'])('GET %s answers 200', async path => {
    const { app, publish, startOutage, endOutage } = await createTestApp();
    await publish();
    await startOutage();
    await app.request(path);
    await endOutage();

    expect((await app.request(path)).status).toBe(200);
  });
});
