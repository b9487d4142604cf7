import { wasmSpeechSynthesizer } from '../speech/wasm-speech-synthesizer.js';
import { createSpeechTask } from './speech-task.js';

// Loads both engines and the Japanese dictionary, so that no request spends its timeout on them.
await wasmSpeechSynthesizer.synthesize(
  ['Ready to speak.', '準備ができました。'].map(text => ({
    text,
    voiceId: 'anchor',
    moodId: 'neutral',
    speaker: null,
  })),
);

export default createSpeechTask(wasmSpeechSynthesizer);
