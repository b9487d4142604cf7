import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import {
  createAudio,
  CUE,
  TITLE,
  WAVEFORM_PEAKS,
} from './support/catalog-fixture.js';
import { createTestApp, HOUR_MS } from './support/test-app.js';

describe('GET /manifest', () => {
  it('lists the published sounds and schedule', async () => {
    const { publish, getManifest } = await createTestApp();
    await publish(
      { 'last-slice': { source: { script: ['for the renderer only'] } } },
      { 'schedule.yaml': '2027-01-15: last-slice' },
    );

    expect(await getManifest()).toEqual({
      version: expect.any(String),
      sounds: [
        {
          id: 'last-slice',
          title: TITLE,
          mood: 'funny',
          category: 'comedy',
          durationMs: 2000,
          audioUrl: expect.stringMatching(/^\/media\/\w+\.m4a\?/),
          transcript: [CUE],
          waveformPeaks: WAVEFORM_PEAKS,
          isFree: false,
          language: null,
          isAi: true,
          version: expect.any(Number),
        },
      ],
      schedule: [{ date: '2027-01-15', soundId: 'last-slice' }],
    });
  });

  it('is empty before the first publication', async () => {
    const { getManifest } = await createTestApp();

    expect(await getManifest()).toMatchObject({ sounds: [], schedule: [] });
  });

  it('serves a newly published catalog without a restart', async () => {
    const { publish, getManifest } = await createTestApp();
    await publish({ first: {} });
    await getManifest();

    await publish({ second: {} });

    expect((await getManifest()).sounds).toMatchObject([{ id: 'second' }]);
  });

  it.each([
    ['gzip', 'gzip', gunzipSync],
    ['br, gzip, deflate', 'br', brotliDecompressSync],
    ['br;q=0, gzip', 'gzip', gunzipSync],
    ['deflate', null, (body: ArrayBuffer) => Buffer.from(body)],
  ])(
    'answers Accept-Encoding "%s" with %s',
    async (acceptEncoding, expectedEncoding, decode) => {
      const { app, publish } = await createTestApp();
      await publish();

      const response = await app.request('/manifest', {
        headers: { 'Accept-Encoding': acceptEncoding },
      });

      expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
      expect(response.headers.get('Vary')).toBe('Accept-Encoding');
      const manifest = JSON.parse(
        decode(await response.arrayBuffer()).toString(),
      );
      expect(manifest.sounds[0].title.ja).toBe('最後の一切れ');
    },
  );
});

describe('a conditional GET /manifest', () => {
  async function setUpCachedClient() {
    const testApp = await createTestApp();
    await testApp.publish();
    const etag = (await testApp.app.request('/manifest')).headers.get('ETag')!;
    const revalidate = () =>
      testApp.app.request('/manifest', { headers: { 'If-None-Match': etag } });
    return { ...testApp, revalidate };
  }

  it('answers 304 without a body while nothing has changed', async () => {
    const { advanceTime, revalidate } = await setUpCachedClient();
    advanceTime(11 * HOUR_MS);

    const response = await revalidate();

    expect(response.status).toBe(304);
    expect(await response.text()).toBe('');
  });

  it('answers 304 after the same catalog is published again', async () => {
    const { publish, revalidate } = await setUpCachedClient();
    await publish();

    expect((await revalidate()).status).toBe(304);
  });

  it('answers 200 after only the schedule changes', async () => {
    const { publish, revalidate } = await setUpCachedClient();
    await publish(undefined, { 'schedule.yaml': '2027-01-16: last-slice' });

    expect((await revalidate()).status).toBe(200);
  });

  it('answers 200 in the next signing interval', async () => {
    const { advanceTime, revalidate } = await setUpCachedClient();
    advanceTime(12 * HOUR_MS);

    expect((await revalidate()).status).toBe(200);
  });
});

describe("a sound's version", () => {
  it('is the first 48 bits of the SHA-256 of its audio, in any database', async () => {
    const { publish, getFirstSound } = await createTestApp();
    await publish();

    expect((await getFirstSound()).version).toBe(0x2335fd4a1df6);
  });

  it('changes with its audio', async () => {
    const { publish, getFirstSound } = await createTestApp();
    await publish();
    const { version } = await getFirstSound();

    await publish({ 'last-slice': { audio: createAudio('another take') } });

    expect((await getFirstSound()).version).not.toBe(version);
  });

  it('stays the same when only its mood changes', async () => {
    const { publish, getFirstSound } = await createTestApp();
    await publish();
    const { version } = await getFirstSound();

    await publish({ 'last-slice': { source: { mood: 'chill' } } });

    expect(await getFirstSound()).toMatchObject({ mood: 'chill', version });
  });
});
