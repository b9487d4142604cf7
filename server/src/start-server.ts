import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import { closeDatabase, createDatabase } from './database/database.js';
import type { ServerEnvironment } from './environment.js';
import { startHttpServer, stopHttpServer } from './http/http-server.js';
import { pickIdeas, type IdeaPicker } from './ideas/pick-ideas.js';
import { createSpeechPool } from './voice/speech-pool.js';

export interface VoiceBackend {
  /** The URL of a module whose default export is a SpeechTask. */
  workerUrl: string;
  pickIdeas: IdeaPicker;
}

const DEFAULT_VOICE_BACKEND: VoiceBackend = {
  workerUrl: import.meta.resolve('./voice/speech-worker.js'),
  pickIdeas,
};

/** Serves the API on a migrated database until SIGINT or SIGTERM. Returns the bound port. */
export async function startServer(
  environment: ServerEnvironment,
  logger: Logger,
  voiceBackend = DEFAULT_VOICE_BACKEND,
): Promise<number> {
  const database = createDatabase(environment.DATABASE_URL, logger);
  const speechPool = createSpeechPool({
    workerUrl: voiceBackend.workerUrl,
    workerCount: environment.SPEECH_WORKER_COUNT,
    queueLength: environment.SPEECH_QUEUE_LENGTH,
    logger,
  });
  const app = createApp({
    database,
    logger,
    mediaSigningSecret: environment.MEDIA_SIGNING_SECRET,
    speechSynthesizer: speechPool,
    pickIdeas: voiceBackend.pickIdeas,
    rateLimit: {
      requestsPerMinute: environment.RATE_LIMIT_PER_MINUTE,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    },
    getTime: Date.now,
  });
  const server = await startHttpServer(app, {
    host: environment.HOST,
    port: environment.PORT,
  });

  void waitForShutdownSignal().then(async signal => {
    logger.info({ signal }, 'Shutting down');
    await stopHttpServer(server);
    await speechPool.close();
    await closeDatabase(database);
  });
  return (server.address() as AddressInfo).port;
}

/** The listeners stay attached, because npm forwards a signal that the terminal also sends. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
