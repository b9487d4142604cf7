import { OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';
import { ApiError } from './api-error.js';

/** Creates a router that answers a validation failure with 400, naming the first invalid field. */
export function createRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook: result => {
      const issue = result.success ? undefined : result.error.issues[0];
      if (issue) {
        const field = z.core.toDotPath(issue.path) || result.target;
        throw new ApiError('invalid_request', `${field}: ${issue.message}`);
      }
    },
  });
}
