import { migrateDatabase } from './database/migrate-database.js';
import { readEnvironment, serverEnvironmentSchema } from './environment.js';
import { createLogger } from './logger.js';
import { runCommand } from './run-command.js';
import { startServer } from './start-server.js';

await runCommand(async () => {
  const environment = readEnvironment(serverEnvironmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  await migrateDatabase(environment.DATABASE_URL);
  const port = await startServer(environment, logger);
  logger.info({ port }, 'Listening');
});
