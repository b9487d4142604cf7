import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { LiveCatalog } from '../catalog/catalog-queries.js';
import type { Manifest } from '../catalog/sound-schema.js';
import { computeSha256 } from '../compute-sha256.js';
import { createMediaUrl } from '../media/media-url.js';

export type ContentEncoding = 'br' | 'gzip' | 'identity';

export interface EncodedManifest {
  etag: string;
  bodies: Record<ContentEncoding, Buffer<ArrayBuffer>>;
}

/** 48 bits: exact in a JavaScript number, and too many for a chance collision. */
const SOUND_VERSION_HEX_DIGITS = 12;
/** Quality 11, the default, takes seconds on a large catalog while requests wait. */
const BROTLI_QUALITY = 6;

/** Serializes and compresses the catalog, with audio URLs that expire at `urlExpiry`. */
export async function encodeManifest(
  catalog: LiveCatalog,
  mediaSigningSecret: string,
  urlExpiry: number,
): Promise<EncodedManifest> {
  const manifest: Manifest = {
    version: catalog.version,
    sounds: catalog.sounds.map(({ audioHash, ...sound }) => ({
      ...sound,
      audioUrl: createMediaUrl(mediaSigningSecret, audioHash, urlExpiry),
      version: parseInt(audioHash.slice(0, SOUND_VERSION_HEX_DIGITS), 16),
    })),
    schedule: catalog.schedule,
  };
  const json = Buffer.from(JSON.stringify(manifest));
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
    }),
    promisify(gzip)(json),
  ]);
  return {
    // Weak, because the three encodings share it.
    etag: `W/"${computeSha256(json).slice(0, 32)}"`,
    bodies: { br: brotliBody, gzip: gzipBody, identity: json },
  };
}
