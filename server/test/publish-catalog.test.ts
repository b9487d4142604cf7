import { describe, expect, it } from 'vitest';
import { createAudio, writeCatalog } from './support/catalog-fixture.js';
import { startProcess } from './support/start-process.js';
import { createTestApp } from './support/test-app.js';

const COMMAND = 'src/commands/publish-catalog.ts';

describe('publishCatalog', () => {
  it('keeps the live catalog when a write fails partway', async () => {
    const { database, publish, getManifest } = await createTestApp();
    await publish({ live: {} });
    await database.execute('alter table daily_features add check (false)');

    await expect(
      publish({ next: {} }, { 'schedule.yaml': '2027-01-15: next' }),
    ).rejects.toThrow();

    expect((await getManifest()).sounds).toMatchObject([{ id: 'live' }]);
  });

  it('leaves one whole catalog after concurrent publications', async () => {
    const { publish, getManifest } = await createTestApp();

    await Promise.all(
      ['a', 'b', 'c', 'd'].map(id =>
        publish(
          { [id]: { audio: createAudio(id) } },
          { 'schedule.yaml': `2027-01-15: ${id}` },
        ),
      ),
    );

    const { sounds, schedule } = await getManifest();
    expect(sounds).toHaveLength(1);
    expect(schedule).toEqual([{ date: '2027-01-15', soundId: sounds[0]?.id }]);
  });

  it('publishes two sounds that have the same audio', async () => {
    const { publish, getManifest } = await createTestApp();

    await publish({ first: {}, second: {} });

    expect((await getManifest()).sounds).toHaveLength(2);
  });
});

describe('the catalog:publish command', () => {
  it('publishes the given directory', async () => {
    const { databaseUrl, getManifest } = await createTestApp();
    const directory = await writeCatalog({ first: {}, second: {} });

    const result = await startProcess([COMMAND, directory], {
      DATABASE_URL: databaseUrl,
    }).result;

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: 'Published 2 sounds and 0 scheduled days.\n',
    });
    expect((await getManifest()).sounds).toHaveLength(2);
  });

  it('refuses an invalid catalog and keeps the live one', async () => {
    const { databaseUrl, publish, getManifest } = await createTestApp();
    await publish({ live: {} });
    const directory = await writeCatalog({
      valid: {},
      oops: { source: { isFree: undefined } },
    });

    const result = await startProcess([COMMAND, directory], {
      DATABASE_URL: databaseUrl,
    }).result;

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `${directory}/sounds/oops.yaml: isFree: Required\n`,
    });
    expect((await getManifest()).sounds).toMatchObject([{ id: 'live' }]);
  });
});
