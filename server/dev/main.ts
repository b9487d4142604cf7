import { z } from 'zod';
import { DEFAULT_CATALOG_DIRECTORY } from '../src/catalog/catalog-files.js';
import { publishCatalog } from '../src/catalog/publish-catalog.js';
import { readSounds } from '../src/catalog/read-catalog.js';
import { runWithDatabase } from '../src/database/run-with-database.js';
import {
  readEnvironment,
  serverEnvironmentSchema,
} from '../src/environment.js';
import { createLogger } from '../src/logger.js';
import { runCommand } from '../src/run-command.js';
import { startServer } from '../src/start-server.js';
import { createDevelopmentSchedule } from './create-development-schedule.js';
import { VOICE_BACKENDS } from './voice-backends.js';

const developmentEnvironmentSchema = serverEnvironmentSchema.extend({
  VOICE_BACKEND: z
    .enum(['real', 'stand-in'], { error: 'Set it to real or stand-in.' })
    .default('real'),
});

await runCommand(async () => {
  const environment = readEnvironment(developmentEnvironmentSchema, {
    MEDIA_SIGNING_SECRET: 'development-only-media-signing-secret',
    LOG_LEVEL: 'warn',
    // Every development client has the same address.
    RATE_LIMIT_PER_MINUTE: '600',
  });

  await runWithDatabase(environment.DATABASE_URL, async database => {
    const sounds = await readSounds(DEFAULT_CATALOG_DIRECTORY);
    const schedule = createDevelopmentSchedule(
      sounds.map(sound => sound.row),
      Date.now(),
    );
    await publishCatalog(database, { sounds, schedule });
  });

  const port = await startServer(
    environment,
    createLogger(environment.LOG_LEVEL),
    VOICE_BACKENDS[environment.VOICE_BACKEND],
  );
  console.log(`API ready at http://localhost:${port}`);
});
