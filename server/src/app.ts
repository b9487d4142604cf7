import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';
import type { Database } from './database/database.js';
import { createHealthRoutes } from './health/health-routes.js';
import { ApiError } from './http/api-error.js';
import { createRouter } from './http/create-router.js';
import { createErrorHandler } from './http/error-handler.js';
import { limitBodySize } from './http/limit-body-size.js';
import { logRequests } from './http/log-requests.js';
import { INSTALL_ID_SECURITY_SCHEME } from './http/install-id.js';
import { createIdeaRoutes } from './ideas/idea-routes.js';
import type { IdeaPicker } from './ideas/pick-ideas.js';
import { createManifestRoutes } from './manifest/manifest-routes.js';
import { createMediaRoutes } from './media/media-routes.js';
import { createQuotaRoutes } from './quota/quota-routes.js';
import { limitRate, type RateLimit } from './rate-limit/limit-rate.js';
import { createReportRoutes } from './reports/report-routes.js';
import type { SpeechSynthesizer } from './speech/speech-synthesizer.js';
import { createVoiceRoutes } from './voice/voice-routes.js';

export interface AppDependencies {
  database: Database;
  logger: Logger;
  mediaSigningSecret: string;
  speechSynthesizer: SpeechSynthesizer;
  pickIdeas: IdeaPicker;
  rateLimit: RateLimit;
  /** Returns the current time in milliseconds since the Unix epoch. */
  getTime: () => number;
}

export function createApp(dependencies: AppDependencies): OpenAPIHono {
  const { database, logger, rateLimit } = dependencies;
  const app = createRouter();
  app.openAPIRegistry.registerComponent(
    'securitySchemes',
    'InstallId',
    INSTALL_ID_SECURITY_SCHEME,
  );

  app.use(logRequests(logger));
  app.on(
    ['GET', 'POST'],
    ['/voice/*', '/quota', '/reports'],
    limitRate(database, rateLimit),
  );
  app.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', limitBodySize);

  app.route('/', createManifestRoutes(dependencies));
  app.route('/', createMediaRoutes(dependencies));
  app.route('/', createVoiceRoutes(dependencies));
  app.route('/', createIdeaRoutes(dependencies));
  app.route('/', createQuotaRoutes(dependencies));
  app.route('/', createReportRoutes(dependencies));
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
