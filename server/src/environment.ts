import { z } from 'zod';
import { OperatorError } from './operator-error.js';

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'Set it to a PostgreSQL URL such as postgres://user:password@localhost:5432/lipcue.',
  }),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().optional(),
  PORT: z.coerce
    .number({ error: 'Set it to an integer from 0 to 65535.' })
    .int()
    .min(0)
    .max(65535)
    .default(8787),
  MEDIA_SIGNING_SECRET: z
    .string({
      error:
        'Set it to at least 32 random characters, such as the output of "openssl rand -hex 32".',
    })
    .min(32),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'Set it to debug, info, warn, error or silent.',
    })
    .default('info'),
});
export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

/**
 * Validates `process.env` over `defaults`; an empty variable counts as unset.
 * Error messages name the variable and never include its value.
 */
export function readEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  defaults: Record<string, string> = {},
): z.output<Schema> {
  const setEntries = Object.entries(process.env).filter(([, value]) => value);
  const variables = { ...defaults, ...Object.fromEntries(setEntries) };
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(issue => {
      const name = String(issue.path[0]);
      const state = name in variables ? 'invalid' : 'not set';
      return `${name} is ${state}. ${issue.message}`;
    });
    throw new OperatorError(lines.join('\n'));
  }
  return result.data;
}
