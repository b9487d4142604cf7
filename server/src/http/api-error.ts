import { z } from 'zod';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_signature: 403,
  signature_expired: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_CODE;

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_CODE) as ApiErrorCode[]),
    message: z.string().describe('For developers. Never shown to users.'),
  })
  .meta({ id: 'ApiError' });

/** Thrown by a handler to answer `{code, message}` with the code's status. */
export class ApiError extends Error {
  constructor(readonly code: ApiErrorCode, message: string) {
    super(message);
  }

  get status(): (typeof STATUS_BY_CODE)[ApiErrorCode] {
    return STATUS_BY_CODE[this.code];
  }

  toJSON(): z.infer<typeof apiErrorSchema> {
    return { code: this.code, message: this.message };
  }
}
