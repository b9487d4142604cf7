import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { checkServerPackages } from '../../dev/preflight.mjs';

export interface ApiServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the development API on a free port, with the catalog published. */
export async function startApiServer(databaseUrl: string): Promise<ApiServer> {
  checkServerPackages();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  for await (const line of createInterface(child.stdout)) {
    const port = line.match(/^API ready at .*:(\d+)$/)?.[1];
    if (port) {
      child.stdout.pipe(process.stdout);
      return {
        url: `http://127.0.0.1:${port}`,
        async stop() {
          child.kill();
          await exited;
        },
      };
    }
    console.log(line);
  }
  throw new Error('The API exited before it was ready.');
}
