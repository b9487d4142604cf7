import { expect, it, onTestFinished, vi } from 'vitest';
import { connectClient } from '../../src/database/connect-client.js';
import { createApiClient, LINE } from '../support/api-client.js';
import { startDeployment } from './start-deployment.js';

const headers = { 'Idempotency-Key': 'interrupted' };

/** Starts a line on the first process, and holds it after synthesis, inside its uncommitted charge. */
async function startHeldGeneration() {
  const { cluster, servers } = await startDeployment();
  const client = createApiClient(servers[0].origin);
  const session = await connectClient(cluster.url);
  onTestFinished(() => session.end());
  await session.query('begin; lock table quota_periods in share mode');

  const controller = new AbortController();
  const response = client
    .post('/voice/line', LINE, { headers, signal: controller.signal })
    .catch(() => 'no response');
  await vi.waitUntil(async () => {
    const { rowCount } = await session.query(
      'select from pg_locks where not granted',
    );
    return rowCount;
  }, 30_000);

  return {
    server: servers[0],
    client,
    otherProcessClient: createApiClient(servers[1].origin, client.installId),
    response,
    disconnect: () => controller.abort(),
    releaseLock: () => session.query('commit'),
  };
}

it('charges only the retry when the process is killed mid-generation', async () => {
  const { server, otherProcessClient, response, releaseLock } =
    await startHeldGeneration();

  server.child.kill('SIGKILL');
  await server.result;
  await releaseLock();

  expect(await response).toBe('no response');
  expect((await otherProcessClient.getQuota()).used).toBe(0);
  expect(
    (await otherProcessClient.generateLine('interrupted')).body.quota.used,
  ).toBe(1);
});

it('charges nothing when the socket closes mid-generation', async () => {
  const { server, client, disconnect, releaseLock } =
    await startHeldGeneration();

  disconnect();
  // A later request's answer shows that the process has seen the socket close.
  await client.getQuota();
  await releaseLock();
  await server.waitForOutput(/"status":408/);

  expect((await client.getQuota()).used).toBe(0);
});
