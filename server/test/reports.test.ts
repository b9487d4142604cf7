import { describe, expect, it } from 'vitest';
import { reports } from '../src/reports/report-tables.js';
import { countByStatus, createReport } from './support/api-client.js';
import { startProcess } from './support/start-process.js';
import { createTestApp } from './support/test-app.js';

const REPORT_ID = '0b1f6c1e-5a57-4f0c-9d43-1c2f6a7e8b90';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

describe('POST /reports', () => {
  it('acknowledges concurrent repeats and stores the id once', async () => {
    const { client, database } = await createTestApp();
    const report = createReport();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => client.post('/reports', report)),
    );

    expect(countByStatus(responses)).toEqual({ 204: 10 });
    expect(await database.$count(reports)).toBe(1);
  });

  it('keeps the first report with an id', async () => {
    const { client, database } = await createTestApp();
    await client.post(
      '/reports',
      createReport({ id: REPORT_ID, note: 'First' }),
    );

    await client.post(
      '/reports',
      createReport({ id: REPORT_ID, note: 'Second' }),
    );

    expect(await database.select().from(reports)).toMatchObject([
      { note: 'First' },
    ]);
  });

  it.each([
    ['SQL', "'); drop table reports; --", "'); drop table reports; --"],
    ['300 emoji', '😀'.repeat(300), '😀'.repeat(300)],
    ['NUL and a lone surrogate', 'a\0b\ud83d', 'a\uFFFDb\uFFFD'],
  ])('stores a note with %s', async (_, note, storedNote) => {
    const { client, database } = await createTestApp();

    await client.post('/reports', createReport({ note }));

    expect(await database.select().from(reports)).toMatchObject([
      { note: storedNote },
    ]);
  });

  it.each([
    ['note', 'a'.repeat(301)],
    ['reason', 'boring'],
    ['id', 'report-1'],
    ['sentAt', '0000-01-01T00:00:00Z'],
  ])('names an invalid %s', async (field, value) => {
    const { client } = await createTestApp();

    const { status, body } = await client.post(
      '/reports',
      createReport({ [field]: value }),
    );

    expect([status, body.message.split(':')[0]]).toEqual([400, field]);
  });

  it('does not acknowledge a report during a database outage', async () => {
    const { client, startOutage } = await createTestApp();
    await startOutage();

    expect((await client.post('/reports', createReport())).status).toBe(503);
  });
});

describe('the reports command', () => {
  async function createAppWithReport(overrides: object = {}) {
    const { client, databaseUrl } = await createTestApp();
    await client.post(
      '/reports',
      createReport({ id: REPORT_ID, ...overrides }),
    );
    const runReports = (...args: string[]) =>
      startProcess(['src/commands/review-reports.ts', ...args], {
        DATABASE_URL: databaseUrl,
      }).result;
    return { client, runReports };
  }

  it('lists open reports by default', async () => {
    const { client, runReports } = await createAppWithReport({
      transcriptText: 'Go away.',
    });

    expect((await runReports()).stdout.split('\n')).toEqual([
      REPORT_ID,
      '  received 2027-01-15T12:00:00.000Z',
      '  reason   offensive',
      '  target   dub "dub-1"',
      `  install  ${client.installId}`,
      '  words    "Go away."',
      '  note     "Rude."',
      '',
      'Showing 1 of 1 open reports.',
      '',
    ]);
  });

  it("escapes control characters in users' text", async () => {
    const { runReports } = await createAppWithReport({
      note: '\x1b[2J\x9b\r\n\u202eé',
    });

    expect((await runReports('open')).stdout).toContain(
      String.raw`"\u001b[2J\u009b\r\n\u202eé"`,
    );
  });

  it('moves a resolved report to the resolved list', async () => {
    const { runReports } = await createAppWithReport();

    await runReports('resolve', REPORT_ID.toUpperCase());

    expect((await runReports('open')).stdout).toBe(
      'Showing 0 of 0 open reports.\n',
    );
    expect((await runReports('resolved')).stdout).toContain(REPORT_ID);
  });

  it('resolves nothing when one id is unknown', async () => {
    const { runReports } = await createAppWithReport();

    expect(await runReports('resolve', REPORT_ID, UNKNOWN_ID)).toMatchObject({
      exitCode: 1,
      stderr: `No report has the id ${UNKNOWN_ID}. Nothing was resolved.\n`,
    });
    expect((await runReports('open')).stdout).toContain(REPORT_ID);
  });

  it('prints its usage for unknown arguments', async () => {
    const { runReports } = await createAppWithReport();

    expect((await runReports('resolve')).stderr).toMatch(/^Usage:/);
  });
});
