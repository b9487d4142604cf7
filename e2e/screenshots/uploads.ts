import type { Page } from '@playwright/test';
import { createUserSoundRecord } from '../../test/fixtures/user-sounds';
import { createSampleVideo, pickVideo } from '../support/sample-video';
import { seedUserSounds } from '../support/seed-user-sounds';
import { expect, test, TRANSIENT } from '../support/test';

const SETTLE_MS = 700;

async function waitForSheet(page: Page) {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await page.waitForTimeout(SETTLE_MS);
}

test('gallery upload and report', async ({ app, page, saveScreenshot }) => {
  await app.launchToHome();
  await page.getByRole('tab', { name: 'My Dubs' }).click();
  await saveScreenshot('upload-my-dubs-empty');

  await pickVideo(page, await createSampleVideo(page));
  await expect(page.getByText('Choose a sound')).toBeVisible();
  await page.waitForTimeout(SETTLE_MS);
  await saveScreenshot('upload-choose-sound');

  const searchField = page.getByRole('textbox');
  await searchField.fill('xylophone');
  await expect(page.getByText('No sounds match')).toBeVisible();
  await saveScreenshot('upload-no-match');
  await searchField.fill('pizza');
  const row = page.getByRole('button', { name: /^The Last Slice, / });
  await expect(row).toBeVisible();
  await saveScreenshot('upload-search');

  await row.click();
  await app.waitForClip();
  await page.waitForTimeout(SETTLE_MS);
  await saveScreenshot('upload-result-wide');

  await app.pressButton('Report');
  await waitForSheet(page);
  await saveScreenshot('report-empty');
  await app.selectOption('Offensive');
  await page.getByRole('textbox').fill('This line is too long. '.repeat(14));
  await page.waitForTimeout(SETTLE_MS);
  await saveScreenshot('report-note-too-long');
  await page.getByRole('textbox').fill('The second line is mean.');
  await page.waitForTimeout(SETTLE_MS);
  await saveScreenshot('report');

  await app.setSwitch('offline', '1');
  await app.pressButton('Send report');
  await waitForSheet(page);
  await saveScreenshot('report-queued');
  await app.setSwitch('offline', '0');
  await expect(page.getByText('Report sent')).toBeVisible();
  await saveScreenshot('report-sent');
});

test('unreadable video', TRANSIENT, async ({ app, page, saveScreenshot }) => {
  await app.launchToHome();
  await page.getByRole('tab', { name: 'My Dubs' }).click();
  await pickVideo(page, Buffer.from('Not a video.'));
  await expect(page.getByText(/^That file is damaged/)).toBeInViewport();
  await saveScreenshot('upload-unreadable');
});

test('gallery upload from Camera', async ({ app, page, saveScreenshot }) => {
  await app.launchToHome({ cameraPermission: 'denied' });
  const video = await createSampleVideo(page, { width: 360, height: 640 });
  await app.pressButton('Dub it');
  await pickVideo(page, video);
  await app.waitForClip();
  await page.waitForTimeout(SETTLE_MS);
  await saveScreenshot('upload-result');

  await app.pressButton('Save to My Dubs');
  await page.getByRole('button', { name: /^The Last Slice, 0:0/ }).click();
  await app.waitForClip();
  await page.waitForTimeout(SETTLE_MS);
  await saveScreenshot('upload-dub-player');
});

test('gallery upload with own sounds', async ({
  app,
  page,
  saveScreenshot,
}) => {
  const sounds = [
    createUserSoundRecord({ id: '1' }),
    createUserSoundRecord({
      id: '2',
      kind: 'imported',
      name: 'Beach clip audio',
    }),
  ];
  await seedUserSounds(page, sounds);
  await app.launchToHome({ pro: '1' });
  await page.getByRole('tab', { name: 'My Dubs' }).click();
  await pickVideo(page, await createSampleVideo(page));
  await expect(page.getByText('Beach clip audio')).toBeVisible();
  await saveScreenshot('upload-own-sounds');
});

test('upload downloading', TRANSIENT, async ({ app, page, saveScreenshot }) => {
  await page.route('**/media/**', () => {});
  await app.launchToHome({ cameraPermission: 'denied' });
  const video = await createSampleVideo(page, { width: 360, height: 640 });
  await app.pressButton('Dub it');
  await pickVideo(page, video);
  await expect(page.getByText('Downloading the sound…')).toBeVisible();
  await saveScreenshot('upload-downloading');
});
