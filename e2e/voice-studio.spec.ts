import { probeMp4 } from './support/probe-mp4';
import { expect, test } from './support/test';

test('a line that the server speaks is dubbed at its full length', async ({
  app,
  page,
}) => {
  await app.launchToHome({ pro: '1' });
  await page.getByRole('tab', { name: 'My sounds' }).click();
  await app.pressButton('AI line');
  await page.getByLabel('Your line').fill('I meant to do that.');
  const response = page.waitForResponse('**/voice/line');
  await app.pressButton('Generate');
  const { durationMs } = await (await response).json();

  await app.pressButton('Save and dub');
  await app.recordDub();

  const [video, audio] = await probeMp4(await app.saveToGallery());
  expect(Math.abs(video.durationMs - durationMs)).toBeLessThan(100);
  expect(Math.abs(audio.durationMs - durationMs)).toBeLessThan(100);
});
