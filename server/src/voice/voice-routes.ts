import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';
import { apiErrorSchema } from '../http/api-error.js';
import { createRouter } from '../http/create-router.js';
import {
  BODY_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
  INSTALL_ERROR_RESPONSES,
} from '../http/describe-route.js';
import { INSTALL_ID_SECURITY } from '../http/install-id.js';
import { quotaExceededErrorSchema } from '../quota/quota-schema.js';
import {
  generateSound,
  type GenerationDependencies,
} from './generate-sound.js';
import {
  dialogueRequestSchema,
  generatedSoundSchema,
  generationHeadersSchema,
  lineRequestSchema,
  nothingToSayErrorSchema,
} from './voice-schema.js';

const GENERATION_RESPONSES = {
  200: describeJsonResponse(
    'The sound, and the quota after its charge.',
    generatedSoundSchema,
  ),
  ...BODY_ERROR_RESPONSES,
  ...INSTALL_ERROR_RESPONSES,
  422: describeJsonResponse(
    '`nothing_to_say`, `speech_too_long` beyond 200 s, or `idempotency_key_reused` for a key that was charged for another request.',
    z.union([nothingToSayErrorSchema, apiErrorSchema]),
  ),
  429: describeJsonResponse(
    '`quota_exceeded`, or `rate_limited` with Retry-After in seconds.',
    z.union([quotaExceededErrorSchema, apiErrorSchema]),
  ),
  503: describeErrorResponse(
    '`overloaded`, `generation_timeout` or `service_unavailable`. Retry with the same Idempotency-Key.',
  ),
};

const generateLineRoute = createRoute({
  method: 'post',
  path: '/voice/line',
  operationId: 'generateLine',
  summary: 'Speak one line. Costs 1',
  security: INSTALL_ID_SECURITY,
  request: {
    headers: generationHeadersSchema,
    body: describeJsonBody(lineRequestSchema),
  },
  responses: GENERATION_RESPONSES,
});

const generateDialogueRoute = createRoute({
  method: 'post',
  path: '/voice/dialogue',
  operationId: 'generateDialogue',
  summary: 'Speak a dialogue as one sound. Costs 1 per turn',
  security: INSTALL_ID_SECURITY,
  request: {
    headers: generationHeadersSchema,
    body: describeJsonBody(dialogueRequestSchema),
  },
  responses: GENERATION_RESPONSES,
});

export function createVoiceRoutes(
  dependencies: GenerationDependencies,
): OpenAPIHono {
  return createRouter()
    .openapi(generateLineRoute, async context => {
      const turn = { ...context.req.valid('json'), speaker: null };
      return context.json(
        await generateSound(dependencies, context, [turn]),
        200,
      );
    })
    .openapi(generateDialogueRoute, async context => {
      const { turns, voices, language } = context.req.valid('json');
      const speechTurns = turns.map(turn => ({
        ...turn,
        voiceId: voices[turn.speaker],
        language,
      }));
      return context.json(
        await generateSound(dependencies, context, speechTurns),
        200,
      );
    });
}
