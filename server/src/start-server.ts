import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import { closeDatabase, createDatabase } from './database/database.js';
import type { ServerEnvironment } from './environment.js';
import { startHttpServer, stopHttpServer } from './http/http-server.js';

/** Serves the API on a migrated database until SIGINT or SIGTERM. Returns the bound port. */
export async function startServer(
  environment: ServerEnvironment,
  logger: Logger,
): Promise<number> {
  const database = createDatabase(environment.DATABASE_URL, logger);
  const app = createApp({
    database,
    logger,
    mediaSigningSecret: environment.MEDIA_SIGNING_SECRET,
    getTime: Date.now,
  });
  const server = await startHttpServer(app, {
    host: environment.HOST,
    port: environment.PORT,
  });

  void waitForShutdownSignal().then(async signal => {
    logger.info({ signal }, 'Shutting down');
    await stopHttpServer(server);
    await closeDatabase(database);
  });
  return (server.address() as AddressInfo).port;
}

/** The listeners stay attached, because npm forwards a signal that the terminal also sends. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
