import type { ApiClient } from '../api/api-client';
import type { GeneratedSound, GenerationError } from '../api/types';
import type { Language } from '../i18n/languages';
import { getSpeaker, type Script } from './script';

export interface GenerationRequest {
  script: Script;
  language: Language;
  idempotencyKey: string;
}

export function sendScript(
  client: ApiClient,
  { script, language, idempotencyKey }: GenerationRequest,
  signal: AbortSignal,
): Promise<{ data?: GeneratedSound; error?: GenerationError }> {
  const options = {
    params: { header: { 'Idempotency-Key': idempotencyKey } },
    signal,
  };
  const turns = script.turns.map(({ text, moodId }, turnIndex) => ({
    speaker: getSpeaker(turnIndex),
    text: text.trim(),
    moodId,
  }));
  if (script.kind === 'ai_dialogue') {
    return client.POST('/voice/dialogue', {
      ...options,
      body: { turns, voices: script.voices, language },
    });
  }
  const [{ text, moodId }] = turns;
  return client.POST('/voice/line', {
    ...options,
    body: { text, moodId, voiceId: script.voices.A, language },
  });
}
