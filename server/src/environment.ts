import { z } from 'zod';
import { OperatorError } from './operator-error.js';

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'Set it to a PostgreSQL URL such as postgres://user:password@localhost:5432/lipcue.',
  }),
});

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  return z.coerce
    .number({ error: `Set it to an integer from ${min} to ${max}.` })
    .int()
    .min(min)
    .max(max);
}

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65535).default(8787),
  SPEECH_WORKER_COUNT: createIntegerSchema(1, 256).default(2),
  SPEECH_QUEUE_LENGTH: createIntegerSchema(0, 10_000).default(6),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(60),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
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
