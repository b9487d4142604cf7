import { basename } from 'node:path';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';
import type { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { createRouter } from '../http/create-router.js';
import { describeErrorResponse } from '../http/describe-route.js';
import { createAudioCache } from './audio-cache.js';
import { AUDIO_EXTENSION, verifySignature } from './media-url.js';
import { selectByteRange } from './select-byte-range.js';

interface MediaDependencies {
  database: Database;
  mediaSigningSecret: string;
  getTime: () => number;
}

const audioContent = {
  'audio/mp4': { schema: { type: 'string', format: 'binary' } },
} as const;

const getMediaRoute = createRoute({
  method: 'get',
  path: '/media/{fileName}',
  operationId: 'getMedia',
  summary: "Download a sound's audio from its audioUrl",
  request: {
    params: z.object({ fileName: z.string() }),
    // An absent parameter is an altered URL, so it gets 403 rather than 400.
    query: z.object({
      expires: z.string().default(''),
      signature: z.string().default(''),
    }),
  },
  responses: {
    200: { description: 'The whole file.', content: audioContent },
    206: { description: 'The bytes that Range names.', content: audioContent },
    403: describeErrorResponse('The URL is altered or expired.'),
    404: describeErrorResponse('The audio is no longer in the catalog.'),
    416: describeErrorResponse('Range starts past the end of the file.'),
    503: describeErrorResponse('The database is unavailable.'),
  },
});

export function createMediaRoutes({
  database,
  mediaSigningSecret,
  getTime,
}: MediaDependencies): OpenAPIHono {
  const audioCache = createAudioCache(database);

  return createRouter().openapi(getMediaRoute, async context => {
    const url = {
      ...context.req.valid('param'),
      ...context.req.valid('query'),
    };
    if (!verifySignature(mediaSigningSecret, url)) {
      throw new ApiError(
        'invalid_signature',
        'signature does not match the URL.',
      );
    }
    const remainingSeconds = Number(url.expires) - Math.floor(getTime() / 1000);
    if (remainingSeconds <= 0) {
      throw new ApiError(
        'signature_expired',
        'The URL has expired. Request /manifest for a new one.',
      );
    }

    const audioHash = basename(url.fileName, AUDIO_EXTENSION);
    const audio = await audioCache.fetch(audioHash);
    if (!audio) {
      throw new ApiError('not_found', 'The audio is no longer in the catalog.');
    }

    const etag = `"${audioHash}"`;
    const range = selectByteRange(context.req, {
      byteCount: audio.length,
      etag,
    });
    if (range === 'unsatisfiable') {
      context.header('Content-Range', `bytes */${audio.length}`);
      throw new ApiError(
        'range_not_satisfiable',
        `Range is outside the file's ${audio.length} bytes.`,
      );
    }

    const body =
      range === 'all' ? audio : audio.subarray(range.start, range.end + 1);
    const headers = {
      'Accept-Ranges': 'bytes',
      'Cache-Control': `public, max-age=${remainingSeconds}, immutable`,
      'Content-Length': String(body.length),
      'Content-Type': 'audio/mp4',
      ETag: etag,
    };
    if (range === 'all') {
      return new Response(body, { headers });
    }
    const contentRange = `bytes ${range.start}-${range.end}/${audio.length}`;
    return new Response(body, {
      status: 206,
      headers: { ...headers, 'Content-Range': contentRange },
    });
  });
}
