import { onTestFinished } from 'vitest';
import { fixedToneSynthesizer } from '../../dev/fixed-tone-synthesizer.js';
import { createApp, type AppDependencies } from '../../src/app.js';
import { publishCatalog } from '../../src/catalog/publish-catalog.js';
import { readCatalog } from '../../src/catalog/read-catalog.js';
import type { Manifest } from '../../src/catalog/sound-schema.js';
import { closeDatabase, createDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { pickIdeas } from '../../src/ideas/pick-ideas.js';
import { createLogger } from '../../src/logger.js';
import { createApiClient } from './api-client.js';
import { writeCatalog } from './catalog-fixture.js';
import { createTemporaryDatabase } from './temporary-database.js';

export const HOUR_MS = 60 * 60 * 1000;

/** Creates a database that is dropped after the test. */
export async function createTestDatabase() {
  const testDatabase = await createTemporaryDatabase();
  onTestFinished(testDatabase.drop);
  return testDatabase;
}

/** Creates the app on its own migrated database, with a clock at 2027-01-15T12:00Z. */
export async function createTestApp(overrides: Partial<AppDependencies> = {}) {
  const { url, startOutage, endOutage } = await createTestDatabase();
  await migrateDatabase(url);

  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const database = createDatabase(url, logger);
  onTestFinished(() => closeDatabase(database));

  let timeMs = Date.parse('2027-01-15T12:00:00Z');
  const app = createApp({
    database,
    logger,
    mediaSigningSecret: 'test-secret',
    speechSynthesizer: fixedToneSynthesizer,
    pickIdeas,
    rateLimit: { requestsPerMinute: 1000, trustedProxyCount: 0 },
    getTime: () => timeMs,
    ...overrides,
  });

  function advanceTime(durationMs: number) {
    timeMs += durationMs;
  }

  function setTime(isoTime: string) {
    timeMs = Date.parse(isoTime);
  }

  /** Creates a new install whose socket has `remoteAddress`. */
  function createClient(remoteAddress = '192.0.2.1') {
    return createApiClient((path, init) =>
      app.request(path, init, { incoming: { socket: { remoteAddress } } }),
    );
  }

  /** Publishes a catalog, and lets the manifest's one-second revalidation interval pass. */
  async function publish(...fixture: Parameters<typeof writeCatalog>) {
    await publishCatalog(
      database,
      await readCatalog(await writeCatalog(...fixture)),
    );
    advanceTime(1000);
  }

  async function getManifest() {
    return (await (await app.request('/manifest')).json()) as Manifest;
  }

  async function getFirstSound() {
    return (await getManifest()).sounds[0]!;
  }

  return {
    app,
    database,
    databaseUrl: url,
    logLines,
    advanceTime,
    setTime,
    createClient,
    client: createClient(),
    publish,
    getManifest,
    getFirstSound,
    startOutage,
    endOutage,
  };
}
