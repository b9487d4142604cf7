import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { accepts } from 'hono/accepts';
import { manifestSchema } from '../catalog/sound-schema.js';
import { createRouter } from '../http/create-router.js';
import {
  describeErrorResponse,
  describeJsonResponse,
} from '../http/describe-route.js';
import type { ContentEncoding } from './encode-manifest.js';
import { ManifestCache, type ManifestDependencies } from './manifest-cache.js';

const getManifestRoute = createRoute({
  method: 'get',
  path: '/manifest',
  operationId: 'getManifest',
  summary: 'List the sounds and the daily schedule',
  // Documented without a validator, because every value is acceptable.
  parameters: [
    { in: 'header', name: 'If-None-Match', schema: { type: 'string' } },
  ],
  responses: {
    200: {
      ...describeJsonResponse('The live catalog.', manifestSchema),
      headers: {
        ETag: {
          description: 'Changes with the catalog and with the signed URLs.',
          schema: { type: 'string' },
        },
      },
    },
    304: { description: 'The ETag in If-None-Match is current.' },
    503: describeErrorResponse('The database is unavailable.'),
  },
});

export function createManifestRoutes(
  dependencies: ManifestDependencies,
): OpenAPIHono {
  const cache = new ManifestCache(dependencies);

  return createRouter().openapi(getManifestRoute, async context => {
    const { etag, bodies } = await cache.getManifest();
    const cacheHeaders = {
      'Cache-Control': 'no-cache',
      ETag: etag,
      Vary: 'Accept-Encoding',
    };
    // Weak comparison: the quoted tag matches with or without its W/ prefix.
    if (context.req.header('If-None-Match')?.includes(etag.slice(2))) {
      return new Response(null, { status: 304, headers: cacheHeaders });
    }

    const encoding = accepts(context, {
      header: 'Accept-Encoding',
      supports: ['br', 'gzip'],
      default: 'identity',
    }) as ContentEncoding;
    // The Node adapter writes a plain header object directly, whereas
    // context.body() would copy it through a Headers instance.
    return new Response(bodies[encoding], {
      headers: {
        ...cacheHeaders,
        'Content-Type': 'application/json',
        ...(encoding !== 'identity' && { 'Content-Encoding': encoding }),
      },
    });
  });
}
