import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { InlineConfig } from 'vite';
import { API_ROUTES } from '../../dev/api-routes.mjs';
import { startApiServer } from './api-server';
import { createTemporaryDatabase } from './database';

export interface Stack {
  previewUrl: string;
  stop(): Promise<void>;
}

/** Starts the API on a temporary database, and serves a fresh build of the preview. */
export async function startStack(): Promise<Stack> {
  const cleanups: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }

  try {
    const database = await createTemporaryDatabase();
    cleanups.push(database.drop);
    const api = await startApiServer(database.url);
    cleanups.push(api.stop);

    const outDir = await mkdtemp(path.join(tmpdir(), 'lipcue-preview-'));
    cleanups.push(() => rm(outDir, { recursive: true }));
    const config: InlineConfig = {
      configFile: 'dev/vite.config.mjs',
      mode: 'production',
      logLevel: 'error',
      build: { outDir, minify: false, reportCompressedSize: false },
      preview: { port: 0, proxy: { [API_ROUTES]: api.url } },
    };
    // With a static import, tsx recompiles Vite and breaks the helpers that it emits.
    const { build, preview } = await import('vite');
    await build(config);
    const server = await preview(config);
    cleanups.push(() => server.close());
    return { previewUrl: server.resolvedUrls!.local[0], stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
