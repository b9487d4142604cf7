import { describe, expect, it } from 'vitest';
import { createAudio } from './support/catalog-fixture.js';
import { createTestApp, HOUR_MS } from './support/test-app.js';

/** Publishes one sound of 34 bytes, whose last 10 are "0123456789". */
async function setUpSound() {
  const testApp = await createTestApp();
  await testApp.publish();
  const { audioUrl } = await testApp.getFirstSound();
  return { ...testApp, audioUrl };
}

describe('GET /media', () => {
  it('serves the published bytes', async () => {
    const { app, audioUrl } = await setUpSound();

    const response = await app.request(audioUrl);

    expect(response.status).toBe(200);
    expect(response.headers.get('Content-Type')).toBe('audio/mp4');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(createAudio());
  });

  it('lets a CDN cache the audio until the URL expires', async () => {
    const { app, audioUrl } = await setUpSound();

    const response = await app.request(audioUrl);

    expect(response.headers.get('Cache-Control')).toBe(
      'public, max-age=129599, immutable',
    );
  });

  it('answers HEAD with the length and no body', async () => {
    const { app, audioUrl } = await setUpSound();

    const response = await app.request(audioUrl, { method: 'HEAD' });

    expect(response.headers.get('Content-Length')).toBe('34');
    expect(await response.text()).toBe('');
  });

  it('accepts a URL during the next signing interval', async () => {
    const { app, audioUrl, advanceTime } = await setUpSound();
    advanceTime(35 * HOUR_MS);

    expect((await app.request(audioUrl)).status).toBe(200);
  });

  it('refuses a URL after two signing intervals', async () => {
    const { app, audioUrl, advanceTime } = await setUpSound();
    advanceTime(36 * HOUR_MS);

    const response = await app.request(audioUrl);

    expect(response.status).toBe(403);
    expect(await response.json()).toMatchObject({ code: 'signature_expired' });
  });

  it.each([
    ['another file name', /\w{4}\.m4a/, '0000.m4a'],
    ['a later expiry', /expires=/, 'expires=9'],
    ['a truncated signature', /.$/, ''],
    ['a non-ASCII signature', /.$/, 'é'],
    ['no query', /\?.*/, ''],
  ])('refuses a URL with %s', async (_, pattern, replacement) => {
    const { app, audioUrl } = await setUpSound();

    const response = await app.request(audioUrl.replace(pattern, replacement));

    expect(response.status).toBe(403);
    expect(await response.json()).toMatchObject({ code: 'invalid_signature' });
  });

  it('refuses a URL signed with another secret', async () => {
    const { audioUrl } = await setUpSound();
    const { app } = await createTestApp({
      mediaSigningSecret: 'another-secret',
    });

    expect((await app.request(audioUrl)).status).toBe(403);
  });

  it('serves replaced audio to a client with the previous manifest', async () => {
    const { app, audioUrl, publish } = await setUpSound();
    await publish({ 'last-slice': { audio: createAudio('another take') } });

    expect(await (await app.request(audioUrl)).text()).toContain('0123456789');
  });

  it('answers 404 for audio that was replaced more than two days before a publication', async () => {
    const { app, audioUrl, database, publish } = await setUpSound();
    const replacement = {
      'last-slice': { audio: createAudio('another take') },
    };
    await publish(replacement);
    await database.execute(
      "update audio_files set unreferenced_at = unreferenced_at - interval '49 hours'",
    );
    await publish(replacement);

    expect((await app.request(audioUrl)).status).toBe(404);
  });
});

describe('GET /media with Range', () => {
  it.each([
    ['bytes=24-25', 'bytes 24-25/34', '01'],
    ['bytes=30-', 'bytes 30-33/34', '6789'],
    ['bytes=-3', 'bytes 31-33/34', '789'],
    ['bytes=32-999', 'bytes 32-33/34', '89'],
  ])('answers %s with %s', async (range, expectedRange, expectedBody) => {
    const { app, audioUrl } = await setUpSound();

    const response = await app.request(audioUrl, { headers: { Range: range } });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(expectedRange);
    expect(await response.text()).toBe(expectedBody);
  });

  it('serves every byte for a suffix longer than the file', async () => {
    const { app, audioUrl } = await setUpSound();

    const response = await app.request(audioUrl, {
      headers: { Range: 'bytes=-999' },
    });

    expect(Buffer.from(await response.arrayBuffer())).toEqual(createAudio());
  });

  it('answers 416 for a range past the end', async () => {
    const { app, audioUrl } = await setUpSound();

    const response = await app.request(audioUrl, {
      headers: { Range: 'bytes=34-' },
    });

    expect(response.status).toBe(416);
    expect(response.headers.get('Content-Range')).toBe('bytes */34');
  });

  it.each<Record<string, string>>([
    { Range: 'bytes=0-1,30-31' },
    { Range: 'seconds=0-1' },
    { Range: 'bytes=one-two' },
    { Range: 'bytes=0-1', 'If-Range': '"another-file"' },
  ])('serves the whole file for %j', async headers => {
    const { app, audioUrl } = await setUpSound();

    const response = await app.request(audioUrl, { headers });

    expect(response.status).toBe(200);
    expect(response.headers.get('Content-Length')).toBe('34');
  });
});
