import type { Locator } from '@playwright/test';
import { ar } from '../src/i18n/locales/ar';
import type { AppDriver } from './support/app-driver';
import { probeMp4 } from './support/probe-mp4';
import { expect, test } from './support/test';

test.use({ locale: 'ar-EG' });

async function launchToCamera(app: AppDriver) {
  await app.launch();
  await app.pressButton(ar.onboarding.getStarted);
  await app.pressButton(ar.home.dubIt);
}

async function getLeftEdge(locator: Locator) {
  return (await locator.boundingBox())!.x;
}

test('the first tab is on the right in the Arabic interface', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressButton(ar.onboarding.getStarted);

  const homeTab = page.getByRole('tab', { name: ar.tabs.home });

  expect(await getLeftEdge(homeTab)).toBeCloseTo(292.5, 0);
});

test('an English cue reads from the left in the Arabic interface', async ({
  app,
  page,
}) => {
  await launchToCamera(app);
  await expect(app.getButton(ar.camera.record)).toBeEnabled();

  const [firstWord, secondWord] = [/^\W*Pizza\W*$/, /^\W*night\W*$/].map(text =>
    page.getByText(text).last(),
  );

  expect(await getLeftEdge(firstWord)).toBeLessThan(
    await getLeftEdge(secondWord),
  );
});

test('an English sound is dubbed and saved in the Arabic interface', async ({
  app,
  page,
}) => {
  await launchToCamera(app);
  await app.pressButton(ar.camera.record);
  await app.waitForClip();

  const download = page.waitForEvent('download');
  await app.pressButton(ar.dubs.saveToGallery);

  const tracks = await probeMp4(await (await download).path());
  expect(tracks.map(track => track.codec)).toEqual(['avc', 'aac']);
});
