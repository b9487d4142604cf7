import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { createRouter } from '../http/create-router.js';
import {
  describeErrorResponse,
  describeJsonResponse,
} from '../http/describe-route.js';

interface HealthDependencies {
  database: Database;
  logger: Logger;
}

const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the process can query the database',
  responses: {
    200: describeJsonResponse(
      'Healthy.',
      z.object({ status: z.literal('ok') }),
    ),
    503: describeErrorResponse('The database is unavailable.'),
  },
});

export function createHealthRoutes({
  database,
  logger,
}: HealthDependencies): OpenAPIHono {
  return createRouter().openapi(getHealthRoute, async context => {
    context.header('Cache-Control', 'no-store');
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      logger.warn({ err: error }, 'Health check failed');
      throw new ApiError('service_unavailable', 'The database is unavailable.');
    }
    return context.json({ status: 'ok' as const }, 200);
  });
}
