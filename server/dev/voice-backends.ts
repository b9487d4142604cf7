import { pickIdeas } from '../src/ideas/pick-ideas.js';
import type { VoiceBackend } from '../src/start-server.js';

export const VOICE_BACKENDS = {
  real: {
    workerUrl: import.meta.resolve('./lazy-speech-worker.js'),
    pickIdeas,
  },
  'stand-in': {
    workerUrl: import.meta.resolve('./fixed-tone-worker.js'),
    pickIdeas: () => [
      'This is the first idea.',
      'This is the second idea.',
      'This is the third idea.',
    ],
  },
} satisfies Record<string, VoiceBackend>;
