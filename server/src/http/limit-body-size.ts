import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './api-error.js';

const MAX_BODY_BYTES = 64 * 1024;

export const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError(
      'payload_too_large',
      `The request body exceeds ${MAX_BODY_BYTES} bytes.`,
    );
  },
});
