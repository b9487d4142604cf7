import { createSpeechTask } from '../src/voice/speech-task.js';
import { fixedToneSynthesizer } from './fixed-tone-synthesizer.js';

export default createSpeechTask(fixedToneSynthesizer);
