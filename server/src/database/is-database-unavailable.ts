import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/**
 * SQLSTATE classes: connection exception (08), insufficient resources (53),
 * object not in prerequisite state (55), operator intervention (57).
 */
const UNAVAILABLE_SQLSTATE = /^(08|53|55|57)/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT)$/;
/** node-postgres gives these failures no code. */
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Distinguishes an outage, which a retry can fix, from a defect in a query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) {
    return isDatabaseUnavailable(error.cause);
  }
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  }
  if (error instanceof Error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return NETWORK_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(message);
  }
  return false;
}
