import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { ApiError } from '../http/api-error.js';
import type {
  SpeechSynthesizer,
  SpeechTurn,
} from '../speech/speech-synthesizer.js';
import type { SpeechTaskInput, SpeechTaskResult } from './speech-task.js';

/** Shorter than the app's 15 s request timeout. */
const DEFAULT_TIMEOUT_MS = 12_000;

export interface SpeechPoolOptions {
  /** The URL of a module whose default export is a SpeechTask. */
  workerUrl: string;
  workerCount: number;
  /** How many requests may wait for a worker. */
  queueLength: number;
  /** Includes the wait for a worker. */
  timeoutMs?: number;
  logger: Logger;
}

export interface SpeechPool extends SpeechSynthesizer {
  close(): Promise<void>;
}

/** Synthesizes in worker threads. A worker that exceeds the timeout is terminated and replaced. Refusals are ApiErrors. */
export function createSpeechPool({
  workerUrl,
  workerCount,
  queueLength,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  logger,
}: SpeechPoolOptions): SpeechPool {
  const pool = new Piscina<SpeechTaskInput, SpeechTaskResult>({
    filename: workerUrl,
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  // An 'error' event without a listener ends the process.
  pool.on('error', error =>
    logger.error({ err: error }, 'Speech worker failed'),
  );
  let pendingCount = 0;

  async function runTask(turns: SpeechTurn[]): Promise<SpeechTaskResult> {
    if (pendingCount >= workerCount + queueLength) {
      throw new ApiError('overloaded', 'The speech queue is full.');
    }
    const signal = AbortSignal.timeout(timeoutMs);
    const latestStartTime = Date.now() + timeoutMs / 2;
    pendingCount++;
    try {
      return await pool.run({ turns, latestStartTime }, { signal });
    } catch (error) {
      throw signal.aborted
        ? new ApiError(
            'generation_timeout',
            `Synthesis exceeded ${timeoutMs} ms.`,
          )
        : error;
    } finally {
      pendingCount--;
    }
  }

  return {
    async synthesize(turns) {
      const result = await runTask(turns);
      if ('code' in result) {
        throw new ApiError(result.code, result.message, result.details);
      }
      return result.speech;
    },
    close: () => pool.destroy(),
  };
}
