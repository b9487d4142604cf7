import { z } from 'zod';
import { apiErrorSchema } from '../http/api-error.js';

export const quotaSchema = z
  .object({
    periodStart: z.iso
      .datetime()
      .describe('The current time, outside a period.'),
    used: z.int().nonnegative(),
    limit: z.int().positive(),
    remainingCount: z.int().nonnegative(),
    resetsAt: z.iso
      .datetime()
      .describe('One calendar month after periodStart, in UTC.'),
  })
  .meta({ id: 'Quota' });
export type Quota = z.infer<typeof quotaSchema>;

export const quotaExceededErrorSchema = z
  .object({
    code: z.literal('quota_exceeded'),
    message: apiErrorSchema.shape.message,
    resetsAt: z.iso.datetime(),
    quota: quotaSchema,
  })
  .meta({ id: 'QuotaExceededError' });
