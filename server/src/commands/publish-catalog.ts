import { resolve } from 'node:path';
import { DEFAULT_CATALOG_DIRECTORY } from '../catalog/catalog-files.js';
import { publishCatalog } from '../catalog/publish-catalog.js';
import { readCatalog } from '../catalog/read-catalog.js';
import { runWithDatabase } from '../database/run-with-database.js';
import { databaseEnvironmentSchema, readEnvironment } from '../environment.js';
import { runCommand } from '../run-command.js';

await runCommand(async () => {
  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
  // npm runs a script in the package's directory; INIT_CWD is the caller's.
  const directory = resolve(
    process.env.INIT_CWD ?? '.',
    process.argv[2] ?? DEFAULT_CATALOG_DIRECTORY,
  );
  const catalog = await readCatalog(directory);
  await runWithDatabase(DATABASE_URL, database =>
    publishCatalog(database, catalog),
  );
  console.log(
    `Published ${catalog.sounds.length} sounds and ${catalog.schedule.length} scheduled days.`,
  );
});
