import { z } from 'zod';

/** PostgreSQL's text type cannot hold NUL or a lone surrogate, and a report must not be lost over one. */
function createStoredTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .overwrite(text => text.replace(/[\0\p{Cs}]/gu, '\uFFFD'));
}

export const reportRequestSchema = z
  .object({
    id: z.guid(),
    targetType: z.enum(['sound', 'dub']),
    targetId: createStoredTextSchema(128).min(1),
    reason: z
      .enum(['offensive', 'harmful', 'other'])
      .meta({ id: 'ReportReason' }),
    note: createStoredTextSchema(300),
    sentAt: z.iso
      .datetime({ offset: true })
      .refine(text => {
        const year = new Date(text).getUTCFullYear();
        return year >= 1900 && year <= 9999;
      }, 'Expected a year from 1900 to 9999')
      .describe("When the user made the report, by the phone's clock."),
    transcriptText: createStoredTextSchema(4000)
      .optional()
      .describe("The reported sound's words, for the operator to read."),
  })
  .meta({ id: 'ReportRequest' });
export type ReportRequest = z.infer<typeof reportRequestSchema>;
