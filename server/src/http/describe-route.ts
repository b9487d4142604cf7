import type { z } from 'zod';
import { apiErrorSchema } from './api-error.js';

interface JsonResponse<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeErrorResponse(
  description: string,
): JsonResponse<typeof apiErrorSchema> {
  return describeJsonResponse(description, apiErrorSchema);
}

/** Without `required`, a request that has no Content-Type would skip validation. */
export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): Pick<JsonResponse<Schema>, 'content'> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

/** The refusals of every route that requires X-Install-Id. */
export const INSTALL_ERROR_RESPONSES = {
  401: describeErrorResponse('`invalid_install_id`.'),
  429: describeErrorResponse('`rate_limited`, with Retry-After in seconds.'),
  503: describeErrorResponse('`service_unavailable`.'),
};

/** The refusals of every route that takes a JSON body. */
export const BODY_ERROR_RESPONSES = {
  400: describeErrorResponse('`invalid_request`. The message names the field.'),
  413: describeErrorResponse('`payload_too_large`.'),
  415: describeErrorResponse('`unsupported_media_type`.'),
};
