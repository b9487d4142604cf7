import { readFile } from 'node:fs/promises';
import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createOpenApiDocument } from '../src/openapi-document.js';
import { createTestApp } from './support/test-app.js';

/** Adds a route whose query fails on any `text` that is not an integer. */
async function createAppWithJsonRoute() {
  const testApp = await createTestApp();
  const schema = z.object({ text: z.string() });
  const route = createRoute({
    method: 'post',
    path: '/cast',
    request: {
      body: { required: true, content: { 'application/json': { schema } } },
    },
    responses: { 204: { description: 'Done.' } },
  });
  testApp.app.openapi(route, async context => {
    const { text } = context.req.valid('json');
    await testApp.database.execute(sql`select ${text}::integer`);
    return context.body(null, 204);
  });
  const post = (body: string, contentType = 'application/json') =>
    testApp.app.request('/cast', {
      method: 'POST',
      headers: { 'Content-Type': contentType },
      body,
    });
  return { ...testApp, post };
}

describe('error responses', () => {
  it('answers an unknown path with 404', async () => {
    const { app } = await createTestApp();

    const response = await app.request('/nothing');

    expect(response.status).toBe(404);
    expect(await response.json()).toEqual({
      code: 'not_found',
      message: 'No route matches the request.',
    });
  });

  it.each([
    ['malformed JSON', '{"text', 'application/json', 400, 'invalid_request'],
    [
      'another Content-Type',
      'text',
      'text/plain',
      415,
      'unsupported_media_type',
    ],
    [
      'a body over 64 KiB',
      ' '.repeat(65_537),
      'application/json',
      413,
      'payload_too_large',
    ],
  ])(
    'refuses %s',
    async (_, body, contentType, expectedStatus, expectedCode) => {
      const { post } = await createAppWithJsonRoute();

      const response = await post(body, contentType);

      expect(response.status).toBe(expectedStatus);
      expect(await response.json()).toEqual({
        code: expectedCode,
        message: expect.any(String),
      });
    },
  );

  it('names the invalid field', async () => {
    const { post } = await createAppWithJsonRoute();

    expect(await (await post('{"text": 1}')).json()).toEqual({
      code: 'invalid_request',
      message: 'text: Invalid input: expected string, received number',
    });
  });

  it('hides the cause of an unexpected failure', async () => {
    const { post } = await createAppWithJsonRoute();

    const response = await post('{"text": "private words"}');

    expect(response.status).toBe(500);
    expect(await response.json()).toEqual({
      code: 'internal_error',
      message: 'The request failed unexpectedly.',
    });
  });
});

describe('the log', () => {
  it("records a failed request under the response's X-Request-Id", async () => {
    const { app, logLines } = await createTestApp();

    const response = await app.request('/nothing');

    expect(logLines.map(line => JSON.parse(line))).toMatchObject([
      {
        requestId: response.headers.get('X-Request-Id'),
        method: 'GET',
        path: '/nothing',
        status: 404,
      },
    ]);
  });

  it('omits the query string', async () => {
    const { app, logLines } = await createTestApp();

    await app.request('/media/a.m4a?signature=private');

    expect(logLines.join()).toContain('/media/a.m4a');
    expect(logLines.join()).not.toContain('private');
  });

  it("records a failed query's SQLSTATE without its parameters", async () => {
    const { post, logLines } = await createAppWithJsonRoute();

    await post('{"text": "private words"}');

    expect(logLines.join()).toContain('22P02');
    expect(logLines.join()).not.toContain('private');
  });
});

describe('openapi.json', () => {
  it('matches the routes (regenerate it with "npm run openapi")', async () => {
    const text = await readFile(
      new URL('../openapi.json', import.meta.url),
      'utf8',
    );

    expect(JSON.parse(text)).toEqual(createOpenApiDocument());
  });
});
