import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import type { Database } from '../database/database.js';
import { createRouter } from '../http/create-router.js';
import {
  BODY_ERROR_RESPONSES,
  describeJsonBody,
  INSTALL_ERROR_RESPONSES,
} from '../http/describe-route.js';
import { getInstallId, INSTALL_ID_SECURITY } from '../http/install-id.js';
import { insertReport } from './report-queries.js';
import { reportRequestSchema } from './report-schema.js';

interface ReportDependencies {
  database: Database;
  getTime: () => number;
}

const createReportRoute = createRoute({
  method: 'post',
  path: '/reports',
  operationId: 'createReport',
  summary: 'Report an AI-made sound or dub',
  security: INSTALL_ID_SECURITY,
  request: { body: describeJsonBody(reportRequestSchema) },
  responses: {
    204: {
      description: 'A report with this id is stored. Repeats change nothing.',
    },
    ...BODY_ERROR_RESPONSES,
    ...INSTALL_ERROR_RESPONSES,
  },
});

export function createReportRoutes({
  database,
  getTime,
}: ReportDependencies): OpenAPIHono {
  return createRouter().openapi(createReportRoute, async context => {
    await insertReport(
      database,
      context.req.valid('json'),
      getInstallId(context),
      new Date(getTime()),
    );
    return context.body(null, 204);
  });
}
