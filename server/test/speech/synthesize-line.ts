import type { SpeechTurn } from '../../src/speech/speech-synthesizer.js';
import { wasmSpeechSynthesizer } from '../../src/speech/wasm-speech-synthesizer.js';
import { measureAudio } from '../audio/measure-audio.js';

export function createTurn(
  text: string,
  overrides: Partial<SpeechTurn> = {},
): SpeechTurn {
  return {
    text,
    voiceId: 'anchor',
    moodId: 'neutral',
    speaker: null,
    ...overrides,
  };
}

export async function synthesizeLine(
  text: string,
  overrides: Partial<SpeechTurn> = {},
) {
  const speech = await wasmSpeechSynthesizer.synthesize([
    createTurn(text, overrides),
  ]);
  const cue = speech.transcript[0]!;
  return {
    ...speech,
    ...(await measureAudio(speech.audio)),
    cue,
    words: cue.words!,
  };
}
