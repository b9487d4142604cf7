import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

/** Logs one line per request, without its query string, headers or body. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        requestId: context.get('requestId'),
        method: context.req.method,
        path: context.req.path,
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTime),
      },
      'Request completed',
    );
  };
}
