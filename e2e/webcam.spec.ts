import { getLaunchOptions } from './support/browser';
import { probeMp4 } from './support/probe-mp4';
import { expect, test } from './support/test';

test.use({
  permissions: ['camera'],
  launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream']),
});

test('the preview records from a webcam', async ({ app, page }) => {
  await app.launchToCamera({ camera: 'webcam' });
  await expect(app.getButton('Record')).toBeEnabled();
  // Chromium's fake webcam shows a green picture; the sample performer's wall is purple.
  const [red, green, blue] = await page
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => [
      ...canvas.getContext('2d')!.getImageData(5, 955, 1, 1).data,
    ]);
  expect(green).toBeGreaterThan(red + blue);

  await app.recordDub();

  expect(await probeMp4(await app.saveToGallery())).toHaveLength(2);
});
