import type { Page } from '@playwright/test';
import type { Manifest } from '../../src/api/types';
import type { AppDriver } from '../support/app-driver';
import { expect, test, TRANSIENT } from '../support/test';

async function launchToLibrary(app: AppDriver, page: Page) {
  await app.launchToHome();
  await page.getByRole('tab', { name: 'Library' }).click();
}

async function search(page: Page, query: string) {
  await page.getByRole('textbox', { name: 'Search sounds' }).fill(query);
}

async function openSound(app: AppDriver, page: Page, title: string) {
  await search(page, title);
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
  await expect(app.getButton('Use on a video')).toBeVisible();
}

test('library', async ({ app, page, saveScreenshot }) => {
  await launchToLibrary(app, page);
  const favoritesSwitch = page.getByRole('switch', { name: 'Favorites' });
  await favoritesSwitch.click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await saveScreenshot('library-no-favorites');

  await app.pressButton('Show all sounds');
  const hearts = page.getByRole('button', { name: /favorites$/ });
  await hearts.nth(0).click();
  await hearts.nth(3).click();
  await saveScreenshot('library');

  await search(page, 'you');
  await expect(page.getByText('you', { exact: true }).first()).toBeVisible();
  await saveScreenshot('library-search');

  await search(page, 'xylophone');
  await expect(page.getByText('No sounds match')).toBeVisible();
  await saveScreenshot('library-no-match');

  await page.getByRole('tab', { name: 'Home' }).click();
  await app.pressButton('Sweet');
  await app.setSwitch('offline', '1');
  await page.waitForTimeout(800);
  await saveScreenshot('library-mood-offline');
});

test('sound detail', async ({ app, page, saveScreenshot }) => {
  await launchToLibrary(app, page);
  await openSound(app, page, 'The Last Slice');
  await app.pressButton('Play The Last Slice');
  await page.waitForTimeout(3500);
  await app.pressButton('Pause The Last Slice');
  await saveScreenshot('sound-detail');

  await app.pressButton('Back');
  await openSound(app, page, 'Five Minutes Away');
  await saveScreenshot('sound-detail-duet');
  const slider = page.getByRole('slider');
  const { width } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * 0.7, y: 20 } });
  await page.waitForTimeout(1000);
  await app.pressButton('Pause Five Minutes Away');
  await saveScreenshot('sound-detail-seek');

  await app.pressButton('Back');
  await openSound(app, page, 'Just One Bite');
  await saveScreenshot('sound-detail-locked');

  await app.pressButton('Back');
  await openSound(app, page, 'Kitchen Disco');
  await saveScreenshot('sound-detail-beat');

  const json: Manifest = { version: 'empty', sounds: [], schedule: [] };
  await page.route('**/manifest', route => route.fulfill({ json }));
  await app.setSwitch('background', '1');
  await app.setSwitch('background', '0');
  await expect(app.getButton('Browse sounds')).toBeVisible();
  await saveScreenshot('sound-detail-missing');
});

test(
  'library: a playing row',
  TRANSIENT,
  async ({ app, page, saveScreenshot }) => {
    await launchToLibrary(app, page);
    await search(page, 'Kitchen');
    await app.pressButton('Play Kitchen Disco');
    await saveScreenshot('library-playing');
  },
);
