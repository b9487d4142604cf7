import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import {
  runTransaction,
  type Transaction,
} from '../database/run-transaction.js';
import { ApiError } from '../http/api-error.js';
import { getCurrentPeriod, toQuota, type QuotaPeriod } from './quota-period.js';
import type { Quota } from './quota-schema.js';
import { idempotencyKeys, quotaPeriods } from './quota-tables.js';

const IDEMPOTENCY_KEY_LIFETIME_MS = 24 * 60 * 60 * 1000;

export interface Charge {
  installId: string;
  cost: number;
  idempotencyKey: string | undefined;
  requestHash: string;
}

export async function readQuota(
  database: Database,
  installId: string,
  time: Date,
): Promise<Quota> {
  const [latestPeriod] = await database
    .select()
    .from(quotaPeriods)
    .where(eq(quotaPeriods.installId, installId));
  return toQuota(getCurrentPeriod(latestPeriod, time));
}

/** Throws what chargeQuota would throw now, so that a refused request costs no synthesis. */
export async function checkQuota(
  database: Database,
  charge: Charge,
  time: Date,
): Promise<void> {
  const expiryTime = new Date(time.getTime() - IDEMPOTENCY_KEY_LIFETIME_MS);
  await database
    .delete(idempotencyKeys)
    .where(lte(idempotencyKeys.chargedAt, expiryTime));
  // In this order, a concurrent charge with the same key is never counted against its repeat.
  const quota = await readQuota(database, charge.installId, time);
  if (!(await isAlreadyCharged(database, charge))) {
    assertCostFits(quota, charge.cost);
  }
}

/** Charges `charge.cost` once per idempotency key. Charges nothing if `signal` aborts before the commit. */
export function chargeQuota(
  database: Database,
  charge: Charge,
  time: Date,
  signal: AbortSignal,
): Promise<Quota> {
  const { installId, cost, idempotencyKey, requestHash } = charge;
  return runTransaction(database, async transaction => {
    const period = await lockCurrentPeriod(transaction, installId, time);
    if (await isAlreadyCharged(transaction, charge)) {
      return toQuota(period);
    }
    assertCostFits(toQuota(period), cost);

    const chargedPeriod = {
      periodStart: period.periodStart,
      used: period.used + cost,
    };
    await transaction
      .update(quotaPeriods)
      .set(chargedPeriod)
      .where(eq(quotaPeriods.installId, installId));
    if (idempotencyKey) {
      await transaction.insert(idempotencyKeys).values({
        installId,
        key: idempotencyKey,
        requestHash,
        chargedAt: time,
      });
    }
    if (signal.aborted) {
      throw new ApiError('request_aborted', 'The client disconnected.');
    }
    return toQuota(chargedPeriod);
  });
}

async function lockCurrentPeriod(
  transaction: Transaction,
  installId: string,
  time: Date,
): Promise<QuotaPeriod> {
  await transaction
    .insert(quotaPeriods)
    .values({ installId, periodStart: time, used: 0 })
    .onConflictDoNothing();
  const [latestPeriod] = await transaction
    .select()
    .from(quotaPeriods)
    .where(eq(quotaPeriods.installId, installId))
    .for('update');
  return getCurrentPeriod(latestPeriod, time);
}

/** Throws `idempotency_key_reused` if the key was charged for another request. */
async function isAlreadyCharged(
  session: Database | Transaction,
  { installId, idempotencyKey, requestHash }: Charge,
): Promise<boolean> {
  if (!idempotencyKey) {
    return false;
  }
  const [row] = await session
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.installId, installId),
        eq(idempotencyKeys.key, idempotencyKey),
      ),
    );
  if (row && row.requestHash !== requestHash) {
    throw new ApiError(
      'idempotency_key_reused',
      'Idempotency-Key was already used for a different request.',
    );
  }
  return row !== undefined;
}

function assertCostFits(quota: Quota, cost: number): void {
  if (cost > quota.remainingCount) {
    throw new ApiError(
      'quota_exceeded',
      `The request costs ${cost}, and remainingCount is ${quota.remainingCount}.`,
      { resetsAt: quota.resetsAt, quota },
    );
  }
}
