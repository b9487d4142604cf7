import { expect, test, TRANSIENT } from '../support/test';

const RECENT_SOUND_IDS = [
  'just-one-bite',
  'one-percent',
  'kitchen-disco',
  'five-minutes-away',
];

test('home', async ({ app, page, saveScreenshot }) => {
  await app.launchToHome();
  await expect(app.getButton('Dub it')).toBeVisible();
  await saveScreenshot('home-first-run');
  await app.getButton('Dub a video you have').scrollIntoViewIfNeeded();
  await saveScreenshot('home-scrolled');

  await page.evaluate(data => {
    const record = JSON.stringify({ formatVersion: 1, data });
    localStorage.setItem('app:recent-sounds', record);
  }, RECENT_SOUND_IDS);
  await app.launch();
  await app.pressButton('Play The Last Slice');
  await page.waitForTimeout(2500);
  await app.pressButton('Pause The Last Slice');
  await saveScreenshot('home');

  await app.setSwitch('offline', '1');
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await saveScreenshot('home-offline');
});

test('first launch offline', async ({ app, saveScreenshot }) => {
  await app.launchToHome({ offline: '1' });
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshot('home-unreachable');
});

test('catalog loading', TRANSIENT, async ({ app, page, saveScreenshot }) => {
  await page.route('**/manifest', () => {});
  await app.launchToHome();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot('home-loading');
  await page.getByRole('tab', { name: 'Library' }).click();
  await saveScreenshot('library-loading');
});
