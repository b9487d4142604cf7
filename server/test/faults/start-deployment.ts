import { inject, vi } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import { SERVER_ENVIRONMENT, startNode } from '../support/start-process.js';
import { startCluster } from './start-cluster.js';

/** Starts two production processes together on an empty cluster, and waits until both speak. */
export async function startDeployment() {
  const cluster = await startCluster();
  const servers = await Promise.all([
    startServer(cluster.url),
    startServer(cluster.url),
  ]);
  return { cluster, servers };
}

async function startServer(databaseUrl: string) {
  const server = startNode(
    ['dist/main.js'],
    {
      ...SERVER_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      SPEECH_WORKER_COUNT: '1',
      RATE_LIMIT_PER_MINUTE: '1000000',
    },
    inject('productionDirectory'),
  );
  const [, port] = await server.waitForOutput(/"port":(\d+)/);
  const origin = `http://127.0.0.1:${port}`;
  await vi.waitUntil(
    async () => (await createApiClient(origin).generateLine()).status === 200,
    60_000,
  );
  return { ...server, origin, port: Number(port) };
}
