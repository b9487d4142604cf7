import type { PlaywrightTestOptions, Project } from '@playwright/test';
import type { TestOptions } from './test';

/**
 * Each variant runs every scenario with these options, such as `colorScheme`,
 * `viewport` or `defaultSwitches`. Run one with
 * `npx playwright test --project screenshots-light`.
 */
const VARIANTS_BY_SUFFIX: Record<
  string,
  Partial<PlaywrightTestOptions & TestOptions>
> = {
  '': {},
  '-light': { colorScheme: 'light' },
  '-small': {
    viewport: { width: 320, height: 568 },
    defaultSwitches: { insets: 'status-bar' },
  },
};

export const SCREENSHOT_PROJECTS: Project<TestOptions>[] = Object.entries(
  VARIANTS_BY_SUFFIX,
).map(([screenshotSuffix, options]) => ({
  name: `screenshots${screenshotSuffix}`,
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  use: { screenshotSuffix, defaultSwitches: { insets: 'notch' }, ...options },
}));
