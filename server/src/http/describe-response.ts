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
