import type { Cue } from '../../src/api/types';

const LIMIT = 80;
const TURN_DURATION_MS = 2000;
const IDEAS = ['I am not late.', 'The cat started it.', 'Snacks are a plan.'];

interface TurnBody {
  text: string;
  speaker?: Cue['speaker'];
}

/** The voice and quota routes, with a counter that refuses at 80. */
export function createFakeVoiceApi() {
  const api = {
    usedCount: 0,
    resetsAt: '2027-02-03T12:00:00.000Z',
    /** Each generation request that reached the counter. */
    requests: [] as { body: unknown; idempotencyKey: string | null }[],
    routes: {
      'GET /quota': () => Response.json(getQuota()),
      'POST /voice/ideas': () => Response.json({ lines: IDEAS }),
      'POST /voice/line': generate,
      'POST /voice/dialogue': generate,
    },
  };

  function getQuota() {
    return {
      periodStart: '2027-01-03T12:00:00.000Z',
      used: api.usedCount,
      limit: LIMIT,
      remainingCount: LIMIT - api.usedCount,
      resetsAt: api.resetsAt,
    };
  }

  async function generate(request: Request) {
    const body = await request.json();
    const turns: TurnBody[] = body.turns ?? [body];
    api.requests.push({
      body,
      idempotencyKey: request.headers.get('Idempotency-Key'),
    });
    if (api.usedCount + turns.length > LIMIT) {
      return Response.json(
        { code: 'quota_exceeded', resetsAt: api.resetsAt, quota: getQuota() },
        { status: 429 },
      );
    }
    api.usedCount += turns.length;
    return Response.json({
      audioBase64: btoa('generated audio'),
      durationMs: turns.length * TURN_DURATION_MS + 1000,
      transcript: turns.map(({ text, speaker = null }, index) => ({
        startMs: 500 + index * TURN_DURATION_MS,
        endMs: 500 + (index + 1) * TURN_DURATION_MS,
        text,
        speaker,
      })),
      waveformPeaks: Array(64).fill(0.5),
      quota: getQuota(),
    });
  }

  return api;
}
