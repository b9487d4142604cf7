import { test as base, expect } from '@playwright/test';
import type { SwitchValues } from '../../dev/switches';
import { AppDriver } from './app-driver';
import { applyAppearance } from './apply-appearance';
import { findAccessibilityProblems } from './find-accessibility-problems';
import {
  DEFAULT_APPEARANCE,
  type Appearance,
  type ScreenshotVariant,
} from './screenshot-variants';

export const DEFAULT_SOUND_ID = 'the-last-slice';

/** bottom-sheet's web build logs this for every text field in a sheet, which still works. */
const SHEET_INPUT_WARNING = 'could not find scrollable ref!';

export interface TestOptions {
  /** The preview switches that `app.launch` starts from. */
  defaultSwitches: SwitchValues;
  /** The appearance between screenshots. It is English, so that locators match. */
  scenarioAppearance: Appearance;
  screenshotVariants: ScreenshotVariant[];
}

interface Fixtures {
  app: AppDriver;
  /** Checks each variant with axe-core and writes it to out/screenshots/<name>.<variant>.png. */
  saveScreenshot(name: string): Promise<void>;
  checkConsole: void;
}

export const test = base.extend<TestOptions & Fixtures>({
  defaultSwitches: [{}, { option: true }],
  scenarioAppearance: [DEFAULT_APPEARANCE, { option: true }],
  screenshotVariants: [[], { option: true }],

  app: async ({ page, defaultSwitches }, provide) => {
    const app = new AppDriver(page, defaultSwitches);
    await app.featureSound(DEFAULT_SOUND_ID);
    await provide(app);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  saveScreenshot: ({ page, scenarioAppearance, screenshotVariants }, provide) =>
    provide(async name => {
      const variants = screenshotVariants.filter(
        ({ screenshotNames }) => screenshotNames?.includes(name) ?? true,
      );
      for (const variant of variants) {
        const fileName = `${name}.${variant.name}.png`;
        await applyAppearance(page, variant);
        await page.screenshot({
          path: `out/screenshots/${fileName}`,
          animations: 'disabled',
        });
        expect
          .soft(await findAccessibilityProblems(page), `axe-core: ${fileName}`)
          .toEqual([]);
      }
      await applyAppearance(page, scenarioAppearance);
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
export { TRANSIENT } from './screenshot-variants';
