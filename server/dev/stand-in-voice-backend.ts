import type { VoiceBackend } from '../src/start-server.js';

/** A fixed tone and three fixed ideas, behind the real routes and the real quota. */
export const STAND_IN_VOICE_BACKEND: VoiceBackend = {
  workerUrl: import.meta.resolve('./fixed-tone-worker.js'),
  pickIdeas: () => [
    'This is the first idea.',
    'This is the second idea.',
    'This is the third idea.',
  ],
};
