import { describe, expect, it } from 'vitest';
import { languageSchema } from '../../src/catalog/sound-schema.js';
import { createTestApp } from '../support/test-app.js';

describe('POST /voice/ideas', () => {
  it.each(languageSchema.options)(
    'offers 24 distinct lines of at most 200 code points in 8 requests in %s',
    async language => {
      const { client } = await createTestApp();
      const lines = new Set<string>();

      for (let count = 0; count < 8; count++) {
        const { body } = await client.post('/voice/ideas', { language });
        body.lines.forEach((line: string) => lines.add(line));
      }

      expect([...lines].filter(line => [...line].length <= 200)).toHaveLength(
        24,
      );
    },
  );

  it('offers three lines after all have been offered', async () => {
    const { client } = await createTestApp();
    for (let count = 0; count < 8; count++) {
      await client.post('/voice/ideas', {});
    }

    const { body } = await client.post('/voice/ideas', {});

    expect(new Set(body.lines).size).toBe(3);
  });

  it('answers in the requested language', async () => {
    const { client } = await createTestApp();

    const { body } = await client.post('/voice/ideas', { language: 'ko' });

    expect(body.lines).toEqual(
      Array(3).fill(expect.stringMatching(/^[가-힣]/)),
    );
  });

  it('costs nothing', async () => {
    const { client } = await createTestApp();
    await client.post('/voice/ideas', {});

    expect((await client.getQuota()).used).toBe(0);
  });
});
