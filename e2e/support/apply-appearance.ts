import type { Page } from '@playwright/test';
import type { Appearance } from './screenshot-variants';

const LAYOUT_POLL_INTERVAL_MS = 200;

/** Waits until the fonts are loaded and no heading or sheet moves between two polls. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async intervalMs => {
    let previousLayout;
    let layout;
    do {
      await new Promise(resolve => setTimeout(resolve, intervalMs));
      await new Promise(requestAnimationFrame);
      await document.fonts.ready;
      previousLayout = layout;
      layout = [...document.querySelectorAll('h1, [role=dialog]')]
        .map(element => Math.round(element.getBoundingClientRect().top))
        .join();
    } while (layout !== previousLayout);
  }, LAYOUT_POLL_INTERVAL_MS);
}

/** Changes the size, theme and language of the running app. */
export async function applyAppearance(
  page: Page,
  { viewport, colorScheme, insets, language }: Appearance,
): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    switches => {
      window.setSwitch('insets', switches.insets);
      if (document.documentElement.lang !== switches.language) {
        window.setSwitch('language', switches.language);
      }
    },
    { insets, language },
  );
  await page.locator(`html[lang=${language}]`).waitFor({ state: 'attached' });
  await waitForStableLayout(page);
}
