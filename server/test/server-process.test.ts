import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectClient } from '../src/database/connect-client.js';
import { SERVER_ENVIRONMENT, startProcess } from './support/start-process.js';
import { createTestDatabase } from './support/test-app.js';

function startMain(environment: Record<string, string>) {
  return startProcess(['src/main.ts'], {
    ...SERVER_ENVIRONMENT,
    ...environment,
  });
}

/** Occupies a loopback port with a server that closes every connection. */
async function occupyPort() {
  const server = createServer(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

describe('a server that cannot start', () => {
  it('asks for DATABASE_URL', async () => {
    expect(await startMain({}).result).toMatchObject({
      exitCode: 1,
      stderr:
        'DATABASE_URL is not set. Set it to a PostgreSQL URL such as postgres://user:password@localhost:5432/lipcue.\n',
    });
  });

  it.each([
    [
      'MEDIA_SIGNING_SECRET',
      '',
      /^MEDIA_SIGNING_SECRET is not set\. Set it to at least 32 .*\n$/,
    ],
    [
      'MEDIA_SIGNING_SECRET',
      'short',
      /^MEDIA_SIGNING_SECRET is invalid\. Set it to at least 32 .*\n$/,
    ],
    [
      'PORT',
      '70000',
      /^PORT is invalid\. Set it to an integer from 0 to 65535\.\n$/,
    ],
  ])('refuses %s="%s"', async (name, value, expectedLine) => {
    const { url } = await createTestDatabase();

    expect(
      await startMain({ DATABASE_URL: url, [name]: value }).result,
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(expectedLine),
    });
  });

  it('names an unreachable database without its password', async () => {
    const port = await occupyPort();

    const { exitCode, stderr } = await startMain({
      DATABASE_URL: `postgres://lipcue:private@127.0.0.1:${port}/lipcue`,
    }).result;

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(
      /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ .* correct DATABASE_URL\.\n$/,
    );
    expect(stderr).not.toContain('private');
  });

  it('says how to create a missing database', async () => {
    const url = new URL((await createTestDatabase()).url);
    url.pathname += '_missing';

    const { stderr } = await startMain({ DATABASE_URL: url.href }).result;

    expect(stderr).toMatch(/Create it with "createdb lipcue_test_\w+_missing"/);
  });

  it('names a busy port', async () => {
    const { url } = await createTestDatabase();
    const port = await occupyPort();

    expect(
      await startMain({ DATABASE_URL: url, PORT: String(port) }).result,
    ).toMatchObject({
      exitCode: 1,
      stderr: `Port ${port} is in use. Stop the process that listens on it, or set PORT to a free port.\n`,
    });
  });
});

describe('SIGTERM', () => {
  it('lets a request in progress finish, then exits with 0', async () => {
    const { url } = await createTestDatabase();
    const server = startMain({ DATABASE_URL: url });
    const [, port] = await server.waitForOutput(/"port":(\d+)/);
    const lockHolder = await connectClient(url);
    await lockHolder.query('begin; lock table sounds');
    const response = fetch(`http://127.0.0.1:${port}/manifest`);
    await vi.waitUntil(async () => {
      const { rowCount } = await lockHolder.query(
        "select from pg_locks where relation = 'sounds'::regclass and not granted",
      );
      return rowCount;
    }, 10_000);

    server.child.kill('SIGTERM');
    await server.waitForOutput(/Shutting down/);
    await lockHolder.end();

    expect((await response).status).toBe(200);
    expect((await server.result).exitCode).toBe(0);
  });
});
