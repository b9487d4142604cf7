import { masterAudio, type MasteredAudio } from '../src/audio/master-audio.js';
import { MARGIN_MS } from '../src/speech/sequence-speech.js';
import {
  NothingToSayError,
  type SpeechSynthesizer,
} from '../src/speech/speech-synthesizer.js';
import { hasLetterOrDigit } from '../src/speech/spoken-text.js';

const SAMPLE_RATE = 8000;
const TONE_HZ = 440;
const DURATION_MS = 3000;

let tonePromise: Promise<MasteredAudio> | undefined;

/** Answers every request with the same tone, divided evenly between the turns. */
export const fixedToneSynthesizer: SpeechSynthesizer = {
  async synthesize(turns) {
    const silentTurnIndex = turns.findIndex(
      turn => !hasLetterOrDigit(turn.text),
    );
    if (silentTurnIndex >= 0) {
      throw new NothingToSayError(silentTurnIndex);
    }
    const cueDurationMs = Math.floor(
      (DURATION_MS - 2 * MARGIN_MS) / turns.length,
    );
    const transcript = turns.map(({ text, speaker }, index) => {
      const startMs = MARGIN_MS + index * cueDurationMs;
      return { startMs, endMs: startMs + cueDurationMs, text, speaker };
    });
    tonePromise ??= createTone();
    return { ...(await tonePromise), transcript };
  },
};

function createTone(): Promise<MasteredAudio> {
  const samples = Float32Array.from(
    { length: (SAMPLE_RATE * DURATION_MS) / 1000 },
    (_, index) =>
      0.24 * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE),
  );
  return masterAudio({ samples, sampleRate: SAMPLE_RATE });
}
