import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window runs the app at the size of a phone', async ({
  app,
  page,
}) => {
  await app.launch();

  const appBody = page.frameLocator('iframe').locator('body');

  await expect(appBody.getByText('Get started')).toBeVisible();
  expect(await appBody.boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('a control beside the frame changes the running app', async ({
  app,
  page,
}) => {
  await app.launch({ cameraPermission: 'denied' });
  const appFrame = page.frameLocator('iframe');
  await appFrame.getByRole('button', { name: 'Get started' }).click();
  await appFrame.getByRole('button', { name: 'Dub it' }).click();
  await appFrame.getByRole('button', { name: 'Open settings' }).waitFor();

  await page.getByLabel('Camera permission').selectOption('granted');

  await expect(
    appFrame.getByRole('button', { name: 'Record', exact: true }),
  ).toBeEnabled();
});
