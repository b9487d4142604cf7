import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import type { Quota } from './quota-schema.js';

const QUOTA_LIMIT = 80;

export interface QuotaPeriod {
  periodStart: Date;
  used: number;
}

/** Returns `latestPeriod` while it lasts, and otherwise an empty period that starts at `time`. */
export function getCurrentPeriod(
  latestPeriod: QuotaPeriod | undefined,
  time: Date,
): QuotaPeriod {
  return latestPeriod && time < getPeriodEnd(latestPeriod)
    ? latestPeriod
    : { periodStart: time, used: 0 };
}

export function toQuota(period: QuotaPeriod): Quota {
  return {
    periodStart: period.periodStart.toISOString(),
    used: period.used,
    limit: QUOTA_LIMIT,
    remainingCount: QUOTA_LIMIT - period.used,
    resetsAt: getPeriodEnd(period).toISOString(),
  };
}

/** addMonths clamps to the month's last day: January 31 becomes February 28. */
function getPeriodEnd({ periodStart }: QuotaPeriod): Date {
  return addMonths(periodStart, 1, { in: utc });
}
