import type { Locator } from '@playwright/test';
import { probeMp4 } from './support/probe-mp4';
import { createSampleVideo, pickVideo } from './support/sample-video';
import { expect, test } from './support/test';

/** Returns the image's mean channel value, from 0 to 255. */
function getBrightness(image: Locator) {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(element, 0, 0, 1, 1);
    const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
    return (red + green + blue) / 3;
  });
}

test.beforeEach(({ app }) =>
  app.launchToCamera({ cameraPermission: 'denied' }),
);

test('acceptance check 7: a gallery video becomes a clip while the camera is denied', async ({
  app,
  page,
}) => {
  await expect(app.getButton('Open settings')).toBeVisible();
  const timesMs = [0, 40, 80, 1700, 1720, 2500, 3000];

  await pickVideo(page, await createSampleVideo(page, { timesMs }));
  await app.waitForClip();

  expect(await probeMp4(await app.saveToGallery())).toEqual([
    { codec: 'avc', durationMs: expect.closeTo(3000, -2) },
    { codec: 'aac', durationMs: expect.closeTo(3000, -2.5) },
  ]);
});

test('a rotated video becomes an upright clip', async ({ app, page }) => {
  const options = { rotation: 90 as const, timesMs: [0, 100, 1500] };

  await pickVideo(page, await createSampleVideo(page, options));
  await app.waitForClip();

  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 360);
  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 640);
});

test('a black first frame gives a thumbnail that is not black', async ({
  app,
  page,
}) => {
  await pickVideo(
    page,
    await createSampleVideo(page, { timesMs: [0, 100, 1500] }),
  );
  await app.waitForClip();

  await app.pressButton('Save to My Dubs');

  const tile = page.getByRole('button', { name: /^The Last Slice, 0:0/ });
  expect(await getBrightness(tile.locator('img'))).toBeGreaterThan(60);
});
