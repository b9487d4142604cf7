import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/test';

const SHEET_SETTLE_MS = 600;
const THUMB_SIZE = 24;

async function recordTake(app: AppDriver) {
  await app.pressButton('Record');
  await expect(app.getButton('Save to My Dubs')).toBeVisible();
}

/** Keeps the running compose from finishing, until the returned function is called. */
async function suspendCompose(page: Page) {
  const resumer = await page.evaluateHandle(() => {
    const { flush } = VideoEncoder.prototype;
    const { promise, resolve } = Promise.withResolvers<void>();
    VideoEncoder.prototype.flush = function flushAfterResume() {
      return promise.then(() => flush.call(this));
    };
    return { resume: resolve };
  });
  return () => resumer.evaluate(({ resume }) => resume());
}

async function waitForClip(app: AppDriver, page: Page) {
  await expect(app.getButton('Pause')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Presses a button and waits until its sheet has slid in. */
async function openSheet(app: AppDriver, page: Page, buttonName: string) {
  await app.pressButton(buttonName);
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await page.waitForTimeout(SHEET_SETTLE_MS);
}

async function closeSheet(app: AppDriver, page: Page, buttonName = 'Cancel') {
  await app.pressButton(buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Drags from the middle of a slider to `fraction` of its track. */
async function dragSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const { x, y, width, height } = (await slider.boundingBox())!;
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(
    x + THUMB_SIZE / 2 + (width - THUMB_SIZE) * fraction,
    y + height / 2,
    { steps: 12 },
  );
  await page.mouse.up();
}

test('result', async ({ app, page, saveScreenshot }) => {
  await app.launchToCamera({ galleryPermission: 'denied' });
  await recordTake(app);
  const resumeCompose = await suspendCompose(page);
  await expect(page.getByText(/^\d\d%$/)).toBeVisible();
  await saveScreenshot('result-composing');
  await resumeCompose();

  await waitForClip(app, page);
  await dragSlider(page, 'Sound timing', 0.7);
  await expect(page.getByText('+200 ms')).toBeVisible();
  await waitForClip(app, page);
  await page.waitForTimeout(1500);
  await saveScreenshot('result');

  await openSheet(app, page, 'Look');
  await page.getByRole('radio', { name: 'Warm' }).click();
  await dragSlider(page, 'Intensity', 0.7);
  await expect(page.getByText('70', { exact: true })).toBeVisible();
  await saveScreenshot('result-look');
  await closeSheet(app, page, 'Done');

  await openSheet(app, page, 'Close');
  await saveScreenshot('result-keep');
  await closeSheet(app, page);

  await waitForClip(app, page);
  await openSheet(app, page, 'Save to gallery');
  await saveScreenshot('result-gallery-permission');
  await closeSheet(app, page);

  await app.setSwitch('composeFailure', '1');
  await app.pressButton('Sound later');
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshot('result-rebuild-failed');

  await openSheet(app, page, 'Discard');
  await saveScreenshot('result-discard');
  await closeSheet(app, page, 'Discard dub');
  await page.getByRole('tab', { name: 'My Dubs' }).click();
  await expect(page.getByText('Your first dub goes here')).toBeVisible();
  await saveScreenshot('my-dubs-empty');
});

test('my dubs', async ({ app, page, saveScreenshot }) => {
  test.slow();
  async function recordWithLook(lookName: string) {
    await page.getByRole('tab', { name: 'Home' }).click();
    await app.pressButton('Dub it');
    await page.getByRole('radio', { name: lookName }).click();
    await recordTake(app);
  }

  await app.launchToHome();
  for (const lookName of ['Pop', 'Warm']) {
    await recordWithLook(lookName);
    await waitForClip(app, page);
    await app.pressButton('Save to My Dubs');
  }
  await app.setSwitch('composeFailure', '1');
  await recordWithLook('Cool');
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshot('result-failed');
  await app.pressButton('Save to My Dubs');
  await app.setSwitch('composeFailure', '0');
  await recordWithLook('Vivid');
  await suspendCompose(page);
  await app.pressButton('Save to My Dubs');
  await expect(page.getByText('4 clips')).toBeVisible();
  await expect(page.getByText(/^\d\d%$/)).toBeVisible();
  await saveScreenshot('my-dubs');

  const tiles = page.getByRole('button', { name: /^The Last Slice/ });
  await tiles.nth(1).click({ position: { x: 20, y: 20 } });
  await expect(app.getButton('Adjust')).toBeVisible();
  await saveScreenshot('dub-player-failed');
  await app.pressButton('Close');

  await tiles.nth(2).click();
  await waitForClip(app, page);
  await page.waitForTimeout(1500);
  await saveScreenshot('dub-player');
  await openSheet(app, page, 'Delete');
  await saveScreenshot('dub-player-delete');
  await closeSheet(app, page, 'Delete dub');
  await expect(page.getByText('3 clips')).toBeVisible();
});
