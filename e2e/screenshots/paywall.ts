import type { Page } from '@playwright/test';
import type { SwitchValues } from '../../dev/switches';
import type { AppDriver } from '../support/app-driver';
import { expect, test, TRANSIENT } from '../support/test';

async function launchToPaywall(
  app: AppDriver,
  page: Page,
  switches: SwitchValues = {},
) {
  await app.launchToHome(switches);
  await page.getByRole('tab', { name: 'Library' }).click();
  await page
    .getByRole('button', { name: /Pro only$/ })
    .first()
    .click();
  await app.pressButton('Dub');
}

test('paywall and its purchase outcomes', async ({
  app,
  page,
  saveScreenshot,
}) => {
  await launchToPaywall(app, page, { purchase: 'failed' });
  await expect(app.getButton('Continue')).toBeVisible();
  await saveScreenshot('paywall');

  await app.pressButton('Continue');
  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Terms' })).toBeInViewport({
    ratio: 1,
  });
  await saveScreenshot('paywall-failed');

  await app.setSwitch('purchase', 'pending');
  await app.pressButton('Continue');
  await expect(page.getByText('Your purchase is pending')).toBeVisible();
  await saveScreenshot('paywall-pending');

  await app.setSwitch('pro', '1');
  await expect(app.getButton('Let’s go')).toBeVisible();
  await saveScreenshot('paywall-success');
});

test('paywall while purchasing', async ({ app, page, saveScreenshot }) => {
  await launchToPaywall(app, page, { purchase: 'unanswered' });
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await app.pressButton('Continue');
  await expect(app.getButton('Waiting for the store')).toBeVisible();
  await saveScreenshot('paywall-purchasing');
});

test(
  'paywall with nothing to restore',
  TRANSIENT,
  async ({ app, page, saveScreenshot }) => {
    await launchToPaywall(app, page);
    await app.pressButton('Restore');
    await expect(page.getByText('no subscription to restore')).toBeInViewport({
      ratio: 1,
    });
    await saveScreenshot('paywall-nothing-to-restore');
  },
);

test('paywall without the store', async ({ app, page, saveScreenshot }) => {
  await launchToPaywall(app, page, { store: 'unavailable' });
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshot('paywall-unavailable');
});

test(
  'paywall while prices load',
  TRANSIENT,
  async ({ app, page, saveScreenshot }) => {
    await launchToPaywall(app, page, { store: 'unresponsive' });
    await expect(page.getByText('Getting prices')).toBeVisible();
    await saveScreenshot('paywall-loading');
  },
);
