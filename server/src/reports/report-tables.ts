import { isNull } from 'drizzle-orm';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { ReportRequest } from './report-schema.js';

export const reports = pgTable(
  'reports',
  {
    id: uuid('id').primaryKey(),
    installId: uuid('install_id').notNull(),
    targetType: text('target_type')
      .$type<ReportRequest['targetType']>()
      .notNull(),
    targetId: text('target_id').notNull(),
    reason: text('reason').$type<ReportRequest['reason']>().notNull(),
    note: text('note').notNull(),
    transcriptText: text('transcript_text'),
    sentAt: timestamp('sent_at', { withTimezone: true }).notNull(),
    receivedAt: timestamp('received_at', { withTimezone: true }).notNull(),
    resolvedAt: timestamp('resolved_at', { withTimezone: true }),
  },
  table => [
    index('reports_open')
      .on(table.receivedAt, table.id)
      .where(isNull(table.resolvedAt)),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
