import type { ApiErrorCode } from '../http/api-error.js';
import {
  NothingToSayError,
  SpeechTooLongError,
  type SpeechSynthesizer,
  type SpeechTurn,
  type SynthesizedSpeech,
} from '../speech/speech-synthesizer.js';

export interface SpeechTaskInput {
  turns: SpeechTurn[];
  /** In milliseconds since the Unix epoch. A later start would probably time out, which costs the worker. */
  latestStartTime: number;
}

/** A refusal is data, because an error loses its class between threads. */
export type SpeechTaskResult =
  | { speech: SynthesizedSpeech }
  | { code: ApiErrorCode; message: string; details?: object };

export type SpeechTask = (input: SpeechTaskInput) => Promise<SpeechTaskResult>;

export function createSpeechTask(synthesizer: SpeechSynthesizer): SpeechTask {
  return async ({ turns, latestStartTime }) => {
    if (Date.now() > latestStartTime) {
      return { code: 'overloaded', message: 'No worker became free in time.' };
    }
    try {
      return { speech: await synthesizer.synthesize(turns) };
    } catch (error) {
      if (error instanceof NothingToSayError) {
        const { message, turnIndex } = error;
        return { code: 'nothing_to_say', message, details: { turnIndex } };
      }
      if (error instanceof SpeechTooLongError) {
        return { code: 'speech_too_long', message: error.message };
      }
      throw error;
    }
  };
}
