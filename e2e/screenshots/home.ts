import { expect, test } from '../support/test';

test('home', async ({ app, saveScreenshot }) => {
  await app.launchToHome();
  await expect(app.getButton('Dub it')).toBeVisible();
  await saveScreenshot('home');
});
