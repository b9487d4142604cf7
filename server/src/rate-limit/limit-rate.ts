import { getTableName } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { getClientNetwork } from './get-client-network.js';
import { rateLimits } from './rate-limit-tables.js';

const WINDOW_SECONDS = 60;

export interface RateLimit {
  requestsPerMinute: number;
  /** How many proxies in front of the process append to X-Forwarded-For. 0 ignores the header. */
  trustedProxyCount: number;
}

/** Counts each address's requests in PostgreSQL, so that all processes share the limit. */
export function limitRate(
  database: Database,
  { requestsPerMinute, trustedProxyCount }: RateLimit,
): MiddlewareHandler {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    points: requestsPerMinute,
    duration: WINDOW_SECONDS,
    // An address over the limit is refused without a query until its window ends.
    inMemoryBlockOnConsumed: requestsPerMinute + 1,
  });

  return async (context, next) => {
    try {
      await limiter.consume(getClientNetwork(context, trustedProxyCount));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const delaySeconds = Math.max(
        1,
        Math.ceil(rejection.msBeforeNext / 1000),
      );
      context.header('Retry-After', String(delaySeconds));
      throw new ApiError(
        'rate_limited',
        `The address exceeded ${requestsPerMinute} requests a minute.`,
      );
    }
    await next();
  };
}
