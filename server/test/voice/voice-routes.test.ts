import { describe, expect, it, vi } from 'vitest';
import { fixedToneSynthesizer } from '../../dev/fixed-tone-synthesizer.js';
import { createDialogue, createReport, LINE } from '../support/api-client.js';
import { createTestApp } from '../support/test-app.js';

describe('POST /voice/line', () => {
  it('accepts 200 code points that take 399 UTF-16 units', async () => {
    const { client } = await createTestApp();

    const { status } = await client.post('/voice/line', {
      ...LINE,
      text: `a${'😀'.repeat(199)}`,
    });

    expect(status).toBe(200);
  });

  it('refuses 201 code points and names the limit', async () => {
    const { client } = await createTestApp();

    expect(
      await client.post('/voice/line', { ...LINE, text: 'a'.repeat(201) }),
    ).toMatchObject({
      status: 400,
      body: { message: 'text: Too long: the limit is 200 code points' },
    });
  });
});

describe('POST /voice/dialogue', () => {
  it("speaks each turn in its speaker's voice and the request's language", async () => {
    const synthesize = vi.fn(fixedToneSynthesizer.synthesize);
    const { client } = await createTestApp({
      speechSynthesizer: { synthesize },
    });

    await client.post('/voice/dialogue', {
      ...createDialogue(['Oui.', 'Non.']),
      language: 'fr',
    });

    expect(synthesize).toHaveBeenCalledWith([
      {
        text: 'Oui.',
        speaker: 'A',
        voiceId: 'villain',
        moodId: 'neutral',
        language: 'fr',
      },
      {
        text: 'Non.',
        speaker: 'B',
        voiceId: 'tiny',
        moodId: 'neutral',
        language: 'fr',
      },
    ]);
  });

  it.each([
    ['1 turn', 400, ['a']],
    ['8 turns', 200, Array(8).fill('a')],
    ['9 turns', 400, Array(9).fill('a')],
    ['600 code points', 200, Array(3).fill(`a${'😀'.repeat(199)}`)],
    ['601 code points', 400, [...Array(3).fill('a'.repeat(200)), 'a']],
    ['a turn of 201 code points', 400, ['a'.repeat(201), 'a']],
  ])('answers %s with %i', async (_, status, texts) => {
    const { client } = await createTestApp();

    expect(
      await client.post('/voice/dialogue', createDialogue(texts)),
    ).toMatchObject({ status });
  });
});

describe('X-Install-Id', () => {
  it.each([
    ['POST', '/voice/line', LINE],
    ['POST', '/voice/dialogue', createDialogue(['a', 'b'])],
    ['POST', '/voice/ideas', {}],
    ['POST', '/reports', createReport()],
    ['GET', '/quota', undefined],
  ])('must be a UUID for %s %s', async (method, path, body) => {
    const { client } = await createTestApp();

    const response = await client.post(path, body, {
      method,
      headers: { 'X-Install-Id': 'me' },
    });

    expect(response).toMatchObject({
      status: 401,
      body: { code: 'invalid_install_id' },
    });
  });
});
