import type { Context } from 'hono';
import { z } from 'zod';
import { ApiError } from './api-error.js';

export const INSTALL_ID_SECURITY_SCHEME = {
  type: 'apiKey',
  in: 'header',
  name: 'X-Install-Id',
  description: 'A random UUID that the app creates once per install.',
} as const;

export const INSTALL_ID_SECURITY = [{ InstallId: [] }];

const installIdSchema = z.guid();

/** Throws `invalid_install_id` unless the request's X-Install-Id is a UUID. */
export function getInstallId(context: Context): string {
  const result = installIdSchema.safeParse(
    context.req.header(INSTALL_ID_SECURITY_SCHEME.name),
  );
  if (!result.success) {
    throw new ApiError('invalid_install_id', 'X-Install-Id must be a UUID.');
  }
  return result.data;
}
