import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  locale: 'en-US',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env
        .PATH!.split(path.delimiter)
        .flatMap(directory =>
          EXECUTABLE_NAMES.map(name => path.join(directory, name)),
        );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    // A phone app plays sound without a preceding tap.
    args: ['--autoplay-policy=no-user-gesture-required', ...extraArguments],
  };
}
