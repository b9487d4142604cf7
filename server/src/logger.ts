import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { destination, pino, type DestinationStream, type Logger } from 'pino';

/** One write per batch of lines costs much less CPU than one per request. */
const BATCHED_WRITES = { sync: false, minLength: 4096, periodicFlush: 100 };

export function createLogger(
  level: string,
  stream: DestinationStream = destination(BATCHED_WRITES),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}

/**
 * Keeps users' text out of the log: Drizzle's messages list the query's
 * parameters, and PostgreSQL's quote the offending value.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...serializeError(error.cause) };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint } = error;
    return { type: 'DatabaseError', code, table, column, constraint };
  }
  if (error instanceof Error) {
    const { name, message, code, stack } = error as NodeJS.ErrnoException;
    return { type: name, message, code, stack };
  }
  return { type: typeof error };
}
