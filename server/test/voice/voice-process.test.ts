import { describe, expect, it } from 'vitest';
import { measureAudio } from '../audio/measure-audio.js';
import {
  countByStatus,
  createApiClient,
  createDialogue,
} from '../support/api-client.js';
import { startDevelopmentServer } from '../support/start-process.js';
import { createTestDatabase } from '../support/test-app.js';

async function startRealVoiceServer() {
  const { url } = await createTestDatabase();
  return createApiClient(
    await startDevelopmentServer({
      DATABASE_URL: url,
      SPEECH_WORKER_COUNT: '1',
    }),
  );
}

/** Returns one install's clients for two processes on one database. */
async function startTwoStandInServers(environment: Record<string, string>) {
  const { url } = await createTestDatabase();
  const startServer = () =>
    startDevelopmentServer({
      DATABASE_URL: url,
      VOICE_BACKEND: 'stand-in',
      SPEECH_WORKER_COUNT: '1',
      ...environment,
    });
  const [firstOrigin, secondOrigin] = await Promise.all([
    startServer(),
    startServer(),
  ]);
  const first = createApiClient(firstOrigin);
  return [first, createApiClient(secondOrigin, first.installId)] as const;
}

describe('real speech', () => {
  it('answers a line with audio and timed words', async () => {
    const client = await startRealVoiceServer();

    const { body } = await client.generateLine();

    const { loudnessLufs } = await measureAudio(
      Buffer.from(body.audioBase64, 'base64'),
    );
    expect(Math.abs(loudnessLufs + 16)).toBeLessThan(1);
    expect(body.transcript).toMatchObject([
      {
        speaker: null,
        words: [
          { text: 'Who ' },
          { text: 'ate ' },
          { text: 'my ' },
          { text: 'lunch?' },
        ],
      },
    ]);
  });

  it('names the turn that has nothing to say, and charges nothing', async () => {
    const client = await startRealVoiceServer();

    const response = await client.post(
      '/voice/dialogue',
      createDialogue(['Well?', '🙂 …']),
    );

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'nothing_to_say', turnIndex: 1 },
    });
    expect((await client.getQuota()).used).toBe(0);
  });
});

describe('two processes', () => {
  it('charge exactly 80 of 200 concurrent lines', async () => {
    const clients = await startTwoStandInServers({
      RATE_LIMIT_PER_MINUTE: '1000',
      SPEECH_QUEUE_LENGTH: '200',
    });
    // Another install's lines start the workers.
    const headers = { 'X-Install-Id': crypto.randomUUID() };
    await Promise.all(
      clients.map(client =>
        client.post('/voice/dialogue', createDialogue(['a', 'b']), { headers }),
      ),
    );

    const responses = await Promise.all(
      clients.flatMap(client =>
        Array.from({ length: 100 }, () => client.generateLine()),
      ),
    );

    expect(countByStatus(responses)).toEqual({ 200: 80, 429: 120 });
    expect((await clients[0].getQuota()).used).toBe(80);
  });

  it("share an address's rate limit", async () => {
    const clients = await startTwoStandInServers({
      RATE_LIMIT_PER_MINUTE: '60',
    });

    const responses = await Promise.all(
      clients.flatMap(client =>
        Array.from({ length: 50 }, () => client.request('/quota')),
      ),
    );

    expect(countByStatus(responses)).toEqual({ 200: 60, 429: 40 });
  });
});
