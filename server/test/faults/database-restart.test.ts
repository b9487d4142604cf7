import { setTimeout } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { connectClient } from '../../src/database/connect-client.js';
import {
  countByStatus,
  createApiClient,
  createReport,
  type ApiClient,
} from '../support/api-client.js';
import { startDeployment } from './start-deployment.js';

const RETRY_DELAY_MS = 20;
const MAX_LINES_PER_INSTALL = 80;

it('loses no acknowledged report and charges each line once while PostgreSQL restarts', async () => {
  const { cluster, servers } = await startDeployment();
  const responses: { status: number }[] = [];
  const acknowledgedIds: string[] = [];
  let isLoadRunning = true;

  async function sendReports(client: ApiClient) {
    while (isLoadRunning) {
      const report = createReport();
      const response = await client.post('/reports', report);
      responses.push(response);
      if (response.status === 204) {
        acknowledgedIds.push(report.id);
      }
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  /** Retries each line with its key until it succeeds, as the app does. */
  async function generateLines(client: ApiClient) {
    let lineCount = 0;
    while (isLoadRunning && lineCount < MAX_LINES_PER_INSTALL) {
      await vi.waitUntil(
        async () => {
          const response = await client.generateLine(`line-${lineCount}`);
          responses.push(response);
          return response.status === 200;
        },
        { timeout: 60_000, interval: RETRY_DELAY_MS },
      );
      lineCount++;
    }
    return (await client.getQuota()).used - lineCount;
  }

  const createClients = () =>
    [...servers, ...servers].map(({ origin }) => createApiClient(origin));
  const reporting = Promise.all(createClients().map(sendReports));
  const generating = Promise.all(createClients().map(generateLines));
  for (const mode of ['fast', 'immediate', 'immediate'] as const) {
    await setTimeout(2000);
    await cluster.stop(mode);
    await cluster.start();
  }
  await setTimeout(2000);
  isLoadRunning = false;
  const [excessCharges] = await Promise.all([generating, reporting]);

  const session = await connectClient(cluster.url);
  const { rowCount } = await session.query(
    'select from reports where id = any($1)',
    [acknowledgedIds],
  );
  await session.end();
  const countsByStatus = countByStatus(responses);
  console.log('Responses by status:', countsByStatus);
  expect(Object.keys(countsByStatus)).toEqual(['200', '204', '503']);
  expect(rowCount).toBe(acknowledgedIds.length);
  expect(excessCharges).toEqual([0, 0, 0, 0]);
});
