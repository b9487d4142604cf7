import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';

const SHEET_ANIMATION_MS = 900;

async function pressRow(page: Page, name: RegExp) {
  await page.getByRole('button', { name }).click();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
}

test('settings', async ({ app, page, saveScreenshot }) => {
  await app.launchToHome({ notificationPermission: 'denied' });
  await app.pressButton('Settings');
  await expect(app.getButton('Get Pro')).toBeVisible();
  await saveScreenshot('settings-free');

  await page.getByRole('switch').click();
  await expect(app.getButton('Open settings')).toBeVisible();
  await saveScreenshot('settings-reminder-blocked');

  await app.setSwitch('pro', '1');
  await app.pressButton('Open settings');
  await expect(page.getByRole('switch')).toBeChecked();
  await expect(app.getButton('Manage')).toBeVisible();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
  await saveScreenshot('settings');

  await pressRow(page, /^Time/);
  await saveScreenshot('settings-time');
  await pressRow(page, /^Done/);

  await pressRow(page, /^Language/);
  await saveScreenshot('settings-language');
});

test.describe(() => {
  test.use({ locale: 'en-GB' });

  test('settings: 24-hour clock', async ({ app, page, saveScreenshot }) => {
    await app.launchToHome();
    await app.pressButton('Settings');
    await pressRow(page, /^Time/);
    await saveScreenshot('settings-time-24');
  });
});

test('settings: licenses', async ({ app, page, saveScreenshot }) => {
  await app.launchToHome();
  await app.pressButton('Settings');
  await pressRow(page, /^Licenses/);
  await saveScreenshot('licenses');
  await pressRow(page, /^Bricolage Grotesque/);
  await saveScreenshot('license-text');
});

test('settings: deletion', async ({ app, page, saveScreenshot }) => {
  await app.launchToHome();
  await app.pressButton('Settings');
  await pressRow(page, /^Delete all my data/);
  await saveScreenshot('deletion-summary');
  await pressRow(page, /^Continue/);
  await saveScreenshot('deletion-warning');

  await app.setSwitch('deletion', 'stalls');
  await pressRow(page, /^Delete everything/);
  await saveScreenshot('deletion-progress');

  // The app logs the failure, which is expected here.
  await page.evaluate(() => {
    console.warn = () => {};
  });
  await app.setSwitch('deletion', 'fails');
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshot('deletion-failed');

  await app.setSwitch('deletion', 'succeeds');
  await pressRow(page, /^Retry/);
  await expect(app.getButton('Get started')).toBeVisible();
  await saveScreenshot('deletion-done');
});
