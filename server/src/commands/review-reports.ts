import { z } from 'zod';
import type { Database } from '../database/database.js';
import { runWithDatabase } from '../database/run-with-database.js';
import { databaseEnvironmentSchema, readEnvironment } from '../environment.js';
import { OperatorError } from '../operator-error.js';
import { formatReport } from '../reports/format-report.js';
import { listReports, resolveReports } from '../reports/report-queries.js';
import { runCommand } from '../run-command.js';

const USAGE = `Usage:
  reports open [count]       List the oldest open reports (50 by default)
  reports resolved [count]   List the last resolved reports
  reports resolve <id>...    Mark reports as resolved; each id is a UUID`;

const reportIdSchema = z.guid().toLowerCase();
const argumentsSchema = z.union([
  z.tuple([
    z.enum(['open', 'resolved']).default('open'),
    z.coerce.number().int().positive().default(50),
  ]),
  z.tuple([z.literal('resolve'), reportIdSchema], reportIdSchema),
]);

await runCommand(async () => {
  const { data: args } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!args) {
    throw new OperatorError(USAGE);
  }
  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
  await runWithDatabase(DATABASE_URL, async database => {
    if (args[0] === 'resolve') {
      const [, ...ids] = args;
      await resolveReports(database, ids);
      console.log(ids.map(id => `Resolved ${id}.`).join('\n'));
    } else {
      await printReports(database, ...args);
    }
  });
});

async function printReports(
  database: Database,
  state: 'open' | 'resolved',
  limit: number,
): Promise<void> {
  const { rows, totalCount } = await listReports(database, state, limit);
  const summary = `Showing ${rows.length} of ${totalCount} ${state} reports.`;
  console.log([...rows.map(formatReport), summary].join('\n\n'));
}
