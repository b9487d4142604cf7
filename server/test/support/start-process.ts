import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const SERVER_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  MEDIA_SIGNING_SECRET: 'a-test-secret-of-at-least-32-characters',
  LOG_LEVEL: 'info',
};

/** Runs a TypeScript entry point with `environment` over the test's own. It is killed after the test. */
export function startProcess(
  args: string[],
  environment: Record<string, string>,
) {
  return startNode(['--import', 'tsx', ...args], environment, SERVER_DIRECTORY);
}

export function startNode(
  args: string[],
  environment: Record<string, string>,
  workingDirectory: string,
) {
  const child = spawn(process.execPath, args, {
    cwd: workingDirectory,
    // DATABASE_URL is cleared, so that no process reaches the developer's data.
    env: { ...process.env, DATABASE_URL: '', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });

  function waitForOutput(pattern: RegExp) {
    return vi.waitUntil(() => pattern.exec(output.stdout), { timeout: 45_000 });
  }

  return { child, result, waitForOutput };
}

/** Starts the development entry, and returns its origin. */
export async function startDevelopmentServer(
  environment: Record<string, string>,
) {
  const server = startProcess(['dev/main.ts'], {
    ...SERVER_ENVIRONMENT,
    ...environment,
  });
  const [, port] = await server.waitForOutput(
    /^API ready at http:\/\/localhost:(\d+)\n/,
  );
  return `http://127.0.0.1:${port}`;
}
