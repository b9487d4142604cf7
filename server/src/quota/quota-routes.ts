import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import type { Database } from '../database/database.js';
import { createRouter } from '../http/create-router.js';
import {
  describeJsonResponse,
  INSTALL_ERROR_RESPONSES,
} from '../http/describe-route.js';
import { getInstallId, INSTALL_ID_SECURITY } from '../http/install-id.js';
import { readQuota } from './quota-queries.js';
import { quotaSchema } from './quota-schema.js';

interface QuotaDependencies {
  database: Database;
  getTime: () => number;
}

const getQuotaRoute = createRoute({
  method: 'get',
  path: '/quota',
  operationId: 'getQuota',
  summary: "Get the install's count of generated lines",
  security: INSTALL_ID_SECURITY,
  responses: {
    200: describeJsonResponse('The current period.', quotaSchema),
    ...INSTALL_ERROR_RESPONSES,
  },
});

export function createQuotaRoutes({
  database,
  getTime,
}: QuotaDependencies): OpenAPIHono {
  return createRouter().openapi(getQuotaRoute, async context => {
    const installId = getInstallId(context);
    const quota = await readQuota(database, installId, new Date(getTime()));
    return context.json(quota, 200, { 'Cache-Control': 'no-store' });
  });
}
