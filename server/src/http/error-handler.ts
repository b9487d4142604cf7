import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/is-database-unavailable.js';
import { ApiError } from './api-error.js';

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const apiError = toApiError(error);
    const requestId = context.get('requestId');
    if (apiError.status >= 500) {
      logger.error({ requestId, err: error }, 'Request failed');
    }
    return context.json(apiError.toJSON(), apiError.status, {
      'Cache-Control': 'no-store',
      'X-Request-Id': requestId,
    });
  };
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono's validators throw these for a malformed body or another Content-Type.
  if (error instanceof HTTPException && error.status < 500) {
    const code =
      error.status === 415 ? 'unsupported_media_type' : 'invalid_request';
    return new ApiError(code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable.');
  }
  return new ApiError('internal_error', 'The request failed unexpectedly.');
}
