import { test as base, expect } from '@playwright/test';
import type { SwitchValues } from '../../dev/switches';
import { AppDriver } from './app-driver';

export const DEFAULT_SOUND_ID = 'the-last-slice';

/** bottom-sheet's web build logs this for every text field in a sheet, which still works. */
const SHEET_INPUT_WARNING = 'could not find scrollable ref!';

export interface TestOptions {
  /** The preview switches that `app.launch` starts from. */
  defaultSwitches: SwitchValues;
  /** Appended to each screenshot's file name. */
  screenshotSuffix: string;
}

interface Fixtures {
  app: AppDriver;
  /** Writes the viewport to out/screenshots/<name>.png. */
  saveScreenshot(name: string): Promise<void>;
  checkConsole: void;
}

export const test = base.extend<TestOptions & Fixtures>({
  defaultSwitches: [{}, { option: true }],
  screenshotSuffix: ['', { option: true }],

  app: async ({ page, defaultSwitches }, provide) => {
    const app = new AppDriver(page, defaultSwitches);
    await app.featureSound(DEFAULT_SOUND_ID);
    await provide(app);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  saveScreenshot: ({ page, screenshotSuffix }, provide) =>
    provide(async name => {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: `out/screenshots/${name}${screenshotSuffix}.png`,
        animations: 'disabled',
      });
    }),

  checkConsole: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          message.text() !== SHEET_INPUT_WARNING
        ) {
          problems.push(`${message.text()} (${message.location().url})`);
        }
      });
      await provide();
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
