import { createApp } from './app.js';
import { createDatabase } from './database/database.js';
import { pickIdeas } from './ideas/pick-ideas.js';
import { createLogger } from './logger.js';
import { wasmSpeechSynthesizer } from './speech/wasm-speech-synthesizer.js';

/** Describes the routes. No handler runs, so the dependencies are never used. */
export function createOpenApiDocument(): object {
  const logger = createLogger('silent');
  const app = createApp({
    database: createDatabase('', logger),
    logger,
    mediaSigningSecret: '',
    speechSynthesizer: wasmSpeechSynthesizer,
    pickIdeas,
    rateLimit: { requestsPerMinute: 0, trustedProxyCount: 0 },
    getTime: Date.now,
  });
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Lipcue API', version: '1.0.0' },
  });
}
