import type { Context } from 'hono';
import { computeSha256 } from '../compute-sha256.js';
import type { Database } from '../database/database.js';
import { getInstallId } from '../http/install-id.js';
import {
  chargeQuota,
  checkQuota,
  type Charge,
} from '../quota/quota-queries.js';
import type {
  SpeechSynthesizer,
  SpeechTurn,
} from '../speech/speech-synthesizer.js';
import type { GeneratedSound } from './voice-schema.js';

export interface GenerationDependencies {
  database: Database;
  speechSynthesizer: SpeechSynthesizer;
  getTime: () => number;
}

/** Charges last, so that a failure, a disconnect or a crash during synthesis costs nothing. */
export async function generateSound(
  { database, speechSynthesizer, getTime }: GenerationDependencies,
  context: Context,
  turns: SpeechTurn[],
): Promise<GeneratedSound> {
  const { signal } = context.req.raw;
  const charge: Charge = {
    installId: getInstallId(context),
    cost: turns.length,
    idempotencyKey: context.req.header('Idempotency-Key'),
    requestHash: computeSha256(JSON.stringify(turns)),
  };
  await checkQuota(database, charge, new Date(getTime()));
  const { audio, ...speech } = await speechSynthesizer.synthesize(turns);
  const quota = await chargeQuota(
    database,
    charge,
    new Date(getTime()),
    signal,
  );
  return {
    audioBase64: Buffer.from(audio).toString('base64'),
    ...speech,
    quota,
  };
}
