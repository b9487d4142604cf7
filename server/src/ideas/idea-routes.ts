import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';
import { languageSchema } from '../catalog/sound-schema.js';
import { createRouter } from '../http/create-router.js';
import {
  BODY_ERROR_RESPONSES,
  describeJsonBody,
  describeJsonResponse,
  INSTALL_ERROR_RESPONSES,
} from '../http/describe-route.js';
import { getInstallId, INSTALL_ID_SECURITY } from '../http/install-id.js';
import { IDEA_COUNT, type IdeaPicker } from './pick-ideas.js';

const ideasRequestSchema = z
  .object({
    language: languageSchema.optional().describe('Defaults to English.'),
  })
  .meta({ id: 'VoiceIdeasRequest' });

const ideasSchema = z
  .object({ lines: z.array(z.string()).length(IDEA_COUNT) })
  .meta({ id: 'VoiceIdeas' });

const getIdeasRoute = createRoute({
  method: 'post',
  path: '/voice/ideas',
  operationId: 'getIdeas',
  summary: 'Suggest three distinct lines. Costs nothing',
  security: INSTALL_ID_SECURITY,
  request: { body: describeJsonBody(ideasRequestSchema) },
  responses: {
    200: describeJsonResponse('The lines.', ideasSchema),
    ...BODY_ERROR_RESPONSES,
    ...INSTALL_ERROR_RESPONSES,
  },
});

export function createIdeaRoutes({
  pickIdeas,
}: {
  pickIdeas: IdeaPicker;
}): OpenAPIHono {
  return createRouter().openapi(getIdeasRoute, context => {
    const { language = 'en' } = context.req.valid('json');
    return context.json(
      { lines: pickIdeas(language, getInstallId(context)) },
      200,
    );
  });
}
