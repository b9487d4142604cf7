import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

/** Each install's latest period, which may have ended. */
export const quotaPeriods = pgTable('quota_periods', {
  installId: uuid('install_id').primaryKey(),
  periodStart: timestamp('period_start', { withTimezone: true }).notNull(),
  used: integer('used').notNull(),
});

/** Generations that were charged with an Idempotency-Key. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    installId: uuid('install_id').notNull(),
    key: text('key').notNull(),
    requestHash: text('request_hash').notNull(),
    chargedAt: timestamp('charged_at', { withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.installId, table.key] }),
    index('idempotency_keys_charged_at').on(table.chargedAt),
  ],
);
