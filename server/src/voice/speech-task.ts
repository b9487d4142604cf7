import {
  NothingToSayError,
  type SpeechSynthesizer,
  type SpeechTurn,
  type SynthesizedSpeech,
} from '../speech/speech-synthesizer.js';

export type SpeechTaskResult =
  | { speech: SynthesizedSpeech }
  | { silentTurnIndex: number };

export type SpeechTask = (turns: SpeechTurn[]) => Promise<SpeechTaskResult>;

/** Returns a NothingToSayError as data, because an error loses its class between threads. */
export function createSpeechTask(synthesizer: SpeechSynthesizer): SpeechTask {
  return async turns => {
    try {
      return { speech: await synthesizer.synthesize(turns) };
    } catch (error) {
      if (error instanceof NothingToSayError) {
        return { silentTurnIndex: error.turnIndex };
      }
      throw error;
    }
  };
}
