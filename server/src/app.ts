import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';
import type { Database } from './database/database.js';
import { createHealthRoutes } from './health/health-routes.js';
import { ApiError } from './http/api-error.js';
import { createRouter } from './http/create-router.js';
import { createErrorHandler } from './http/error-handler.js';
import { limitBodySize } from './http/limit-body-size.js';
import { logRequests } from './http/log-requests.js';
import { createManifestRoutes } from './manifest/manifest-routes.js';
import { createMediaRoutes } from './media/media-routes.js';

export interface AppDependencies {
  database: Database;
  logger: Logger;
  mediaSigningSecret: string;
  /** Returns the current time in milliseconds since the Unix epoch. */
  getTime: () => number;
}

export function createApp(dependencies: AppDependencies): OpenAPIHono {
  const { logger } = dependencies;
  const app = createRouter();

  app.use(logRequests(logger));
  app.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', limitBodySize);

  app.route('/', createManifestRoutes(dependencies));
  app.route('/', createMediaRoutes(dependencies));
  app.route('/', createHealthRoutes(dependencies));

  const handleError = createErrorHandler(logger);
  app.onError(handleError);
  app.notFound(context =>
    handleError(
      new ApiError('not_found', 'No route matches the request.'),
      context,
    ),
  );
  return app;
}
