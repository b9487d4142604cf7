import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

/** Starts a PostgreSQL cluster on loopback, which is deleted after the test. */
export async function startCluster() {
  const directory = join(tmpdir(), `lipcue-cluster-${crypto.randomUUID()}`);
  const binDirectory = execFileSync('pg_config', ['--bindir'], {
    encoding: 'utf8',
  }).trim();
  const port = await findFreePort();

  async function runPgCtl(...args: string[]) {
    const command = [join(binDirectory, 'pg_ctl'), '-D', directory, ...args];
    // PostgreSQL refuses to run as root.
    if (process.getuid?.() === 0) {
      command.unshift('runuser', '-u', 'postgres', '--');
    }
    await promisify(execFile)(command[0]!, command.slice(1), { cwd: tmpdir() });
  }

  const start = () =>
    runPgCtl(
      'start',
      '-l',
      join(directory, 'log'),
      '-o',
      `-h 127.0.0.1 -p ${port} -k ''`,
    );
  /** "immediate" is a crash: the next start recovers from the write-ahead log. */
  const stop = (mode: 'fast' | 'immediate') => runPgCtl('stop', '-m', mode);

  await runPgCtl(
    'initdb',
    '-o',
    '-U lipcue --auth=trust --encoding=UTF8 --no-locale --no-sync',
  );
  await start();
  onTestFinished(async () => {
    await stop('immediate');
    await rm(directory, { recursive: true });
  });
  return { url: `postgres://lipcue@127.0.0.1:${port}/postgres`, start, stop };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
