import { z } from 'zod';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_install_id: 401,
  invalid_signature: 403,
  signature_expired: 403,
  not_found: 404,
  request_aborted: 408,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  idempotency_key_reused: 422,
  nothing_to_say: 422,
  speech_too_long: 422,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  overloaded: 503,
  generation_timeout: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_CODE;

export const apiErrorSchema = z
  .object({
    // The excluded codes have further fields, so their routes describe them.
    code: z
      .enum(Object.keys(STATUS_BY_CODE) as ApiErrorCode[])
      .exclude(['nothing_to_say', 'quota_exceeded']),
    message: z.string().describe('For developers. Never shown to users.'),
  })
  .meta({ id: 'ApiError' });

/** Thrown by a handler to answer `{code, message, ...details}` with the code's status. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    private readonly details: object = {},
  ) {
    super(message);
  }

  get status(): (typeof STATUS_BY_CODE)[ApiErrorCode] {
    return STATUS_BY_CODE[this.code];
  }

  toJSON(): { code: ApiErrorCode; message: string } {
    return { code: this.code, message: this.message, ...this.details };
  }
}
