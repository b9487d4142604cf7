import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import { OperatorError } from '../operator-error.js';
import { ApiError } from './api-error.js';

/** Longer than a load balancer's usual 60 s, so that the balancer closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export async function startHttpServer(
  app: OpenAPIHono,
  address: { host?: string; port: number },
): Promise<Server> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch, { errorHandler: rejectMalformedRequest }),
  );
  try {
    await once(server.listen(address), 'listening');
    return server;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${address.port} is in use. Stop the process that listens on it, or set PORT to a free port.`
        : `Cannot listen on port ${address.port} (${code}). Check HOST and PORT.`,
    );
  }
}

/** Refuses new connections and waits up to 15 s for the requests in progress. */
export async function stopHttpServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle at the time of the call.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeoutTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Answers a request that cannot be converted to a Request, so never reaches the app. */
function rejectMalformedRequest(): Response {
  const error = new ApiError('invalid_request', 'The URL or Host is invalid.');
  return Response.json(error, { status: error.status });
}
