import * as v from 'valibot';
import { defineDocument } from '../storage/stored-document';
import { manifestSchema } from './manifest-schema';

const cachedManifestSchema = v.object({
  manifest: manifestSchema,
  etag: v.nullable(v.string()),
});

export type CachedManifest = v.InferOutput<typeof cachedManifestSchema>;

export const manifestDocument = defineDocument(
  'manifest',
  cachedManifestSchema,
);
