import { expect, test } from '../support/test';

test('crash', async ({ app, page, saveScreenshot }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The storage is unreadable.');
    };
    // The app logs the failure, which is expected here.
    console.error = () => {};
  });
  await app.launch();
  await expect(app.getButton('Restart Lipcue')).toBeVisible();
  await saveScreenshot('crash');
});
