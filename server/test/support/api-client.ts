import { randomUUID } from 'node:crypto';
import type { Quota } from '../../src/quota/quota-schema.js';

type SendRequest = (
  path: string,
  init: RequestInit,
) => Response | Promise<Response>;

export const LINE = {
  text: 'Who ate my lunch?',
  voiceId: 'diva',
  moodId: 'angry',
};

export function createDialogue(texts: string[]) {
  return {
    turns: texts.map((text, index) => ({
      speaker: index % 2 ? 'B' : 'A',
      text,
      moodId: 'neutral',
    })),
    voices: { A: 'villain', B: 'tiny' },
  };
}

export function createReport(overrides: object = {}) {
  return {
    id: randomUUID(),
    targetType: 'dub',
    targetId: 'dub-1',
    reason: 'offensive',
    note: 'Rude.',
    sentAt: '2027-01-15T11:00:00Z',
    ...overrides,
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Calls the API as one install, at an origin or through a function. */
export function createApiClient(
  target: string | SendRequest,
  installId: string = randomUUID(),
) {
  const sendRequest: SendRequest =
    typeof target === 'string'
      ? (path, init) => fetch(target + path, init)
      : target;

  async function request(path: string, init: RequestInit = {}) {
    const response = await sendRequest(path, {
      ...init,
      headers: {
        'X-Install-Id': installId,
        'Content-Type': 'application/json',
        ...init.headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  function post(path: string, body: unknown, init: RequestInit = {}) {
    return request(path, {
      method: 'POST',
      body: JSON.stringify(body),
      ...init,
    });
  }

  return {
    installId,
    request,
    post,
    generateLine: (
      idempotencyKey: string = randomUUID(),
      line: object = LINE,
    ) =>
      post('/voice/line', line, {
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    getQuota: async (): Promise<Quota> => (await request('/quota')).body,
  };
}

export function countByStatus(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
