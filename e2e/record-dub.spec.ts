import { readFile } from 'node:fs/promises';
import sound from '../server/catalog/rendered/the-last-slice.json';
import { probeMp4 } from './support/probe-mp4';
import { expect, test } from './support/test';

test('a first launch leads to an MP4 with one H.264 and one AAC track', async ({
  app,
}) => {
  await app.launchToCamera();
  await app.recordDub();

  const tracks = await probeMp4(await app.saveToGallery());

  expect(tracks.map(track => track.codec)).toEqual(['avc', 'aac']);
});

test('a dub recorded at 0.5× with a look is as long as its sound', async ({
  app,
}) => {
  await app.launchToCamera();
  await app.selectOption('0.5×');
  await app.selectOption('Warm');
  await app.recordDub();

  const [video, audio] = await probeMp4(await app.saveToGallery());

  expect(Math.abs(video.durationMs - sound.durationMs)).toBeLessThan(50);
  expect(Math.abs(audio.durationMs - sound.durationMs)).toBeLessThan(50);
});

test('a saved dub is the same file after a reload', async ({ app, page }) => {
  await app.launchToCamera();
  await app.recordDub();
  const originalClip = await readFile(await app.saveToGallery());
  await app.pressButton('Save to My Dubs');
  await expect(page.getByText('1 clip')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'My Dubs' }).click();
  await page.getByRole('button', { name: /^The Last Slice/ }).click();
  await app.waitForClip();

  const reloadedClip = await readFile(await app.saveToGallery());
  expect(reloadedClip.equals(originalClip)).toBe(true);
});

test('Retry after a failed compose makes the clip from the kept recording', async ({
  app,
}) => {
  await app.launchToCamera({ composeFailure: '1' });
  await app.pressButton('Record');
  await app.getButton('Retry').waitFor();

  await app.setSwitch('composeFailure', '0');
  await app.pressButton('Retry');
  await app.waitForClip();

  expect(await probeMp4(await app.saveToGallery())).toHaveLength(2);
});

test('a downloaded sound can be dubbed after an offline launch', async ({
  app,
}) => {
  await app.launchToCamera();
  await expect(app.getButton('Record')).toBeEnabled();

  await app.launch({ offline: '1' });
  await app.pressButton('Dub it');
  await app.recordDub();

  expect(await probeMp4(await app.saveToGallery())).toHaveLength(2);
});
