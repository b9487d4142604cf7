import { wasmSpeechSynthesizer } from '../speech/wasm-speech-synthesizer.js';
import { createSpeechTask } from './speech-task.js';

export default createSpeechTask(wasmSpeechSynthesizer);
