import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT } from './e2e/support/browser';
import { SCREENSHOT_PROJECTS } from './e2e/support/screenshot-variants';
import type { TestOptions } from './e2e/support/test';

export default defineConfig<TestOptions>({
  globalSetup: './e2e/support/global-setup.ts',
  outputDir: 'out/test-results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Recording encodes video in real time, so parallel tests would starve each other.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...SCREENSHOT_PROJECTS,
  ],
});
