import { expect, test } from '../support/test';

test('onboarding', async ({ app, saveScreenshot }) => {
  await app.launch();
  await expect(app.getButton('Get started')).toBeVisible();
  await saveScreenshot('onboarding');
});
