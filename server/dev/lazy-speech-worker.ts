import { wasmSpeechSynthesizer } from '../src/speech/wasm-speech-synthesizer.js';
import { createSpeechTask } from '../src/voice/speech-task.js';

// The production worker without its warm-up, which takes seconds and 400 MB at every start.
export default createSpeechTask(wasmSpeechSynthesizer);
