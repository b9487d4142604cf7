import { desc, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { runTransaction } from '../database/run-transaction.js';
import { OperatorError } from '../operator-error.js';
import type { ReportRequest } from './report-schema.js';
import { reports, type ReportRow } from './report-tables.js';

/** Stores the first report with an id, and ignores later ones. */
export async function insertReport(
  database: Database,
  report: ReportRequest,
  installId: string,
  receivedAt: Date,
): Promise<void> {
  await database
    .insert(reports)
    .values({
      ...report,
      sentAt: new Date(report.sentAt),
      installId,
      receivedAt,
    })
    .onConflictDoNothing();
}

/** Lists open reports from the oldest, or resolved ones from the last resolved. */
export async function listReports(
  database: Database,
  state: 'open' | 'resolved',
  limit: number,
): Promise<{ rows: ReportRow[]; totalCount: number }> {
  const isOpen = state === 'open';
  const filter = isOpen
    ? isNull(reports.resolvedAt)
    : isNotNull(reports.resolvedAt);
  const rows = await database
    .select()
    .from(reports)
    .where(filter)
    .orderBy(isOpen ? reports.receivedAt : desc(reports.resolvedAt), reports.id)
    .limit(limit);
  return { rows, totalCount: await database.$count(reports, filter) };
}

/** Resolves all of `ids`, which are lowercase, or none if one is unknown. */
export function resolveReports(
  database: Database,
  ids: string[],
): Promise<void> {
  return runTransaction(database, async transaction => {
    const rows = await transaction
      .update(reports)
      .set({ resolvedAt: sql`coalesce(${reports.resolvedAt}, now())` })
      .where(inArray(reports.id, ids))
      .returning({ id: reports.id });
    const unknownId = ids.find(id => !rows.some(row => row.id === id));
    if (unknownId) {
      throw new OperatorError(
        `No report has the id ${unknownId}. Nothing was resolved.`,
      );
    }
  });
}
