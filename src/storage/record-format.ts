import * as v from 'valibot';

/** Raise this, with a tested migration in `decodeRecord`, when a stored shape changes. */
export const FORMAT_VERSION = 1;

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

/** Returns null for a damaged record, or one in an unknown format version. */
export function decodeRecord<Data>(
  schema: v.GenericSchema<unknown, Data>,
  text: string | null,
): Data | null {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    return null;
  }
  const record = v.safeParse(schema, envelope.output.data);
  return record.success ? record.output : null;
}
