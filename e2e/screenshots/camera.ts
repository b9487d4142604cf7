import { expect, test, TRANSIENT } from '../support/test';

test('camera ready', async ({ app, page, saveScreenshot }) => {
  await app.launchToCamera();
  await expect(app.getButton('Record')).toBeEnabled();
  await page.getByRole('radio', { name: 'Vivid' }).click();
  await saveScreenshot('camera-ready');
});

test('camera counting down', TRANSIENT, async ({ app, saveScreenshot }) => {
  await app.launchToCamera({ cameraDelay: '1600' });
  await app.pressButton('Record');
  await expect(app.getButton('Cancel')).toBeEnabled();
  await saveScreenshot('camera-countdown');
});

test('camera recording', TRANSIENT, async ({ app, page, saveScreenshot }) => {
  await app.launchToCamera();
  await app.selectOption('2×');
  await app.pressButton('Record');
  await expect(page.getByRole('timer')).toContainText(/0:0[3-9] \//);
  await saveScreenshot('camera-recording');
});

test('camera rehearsing', TRANSIENT, async ({ app, page, saveScreenshot }) => {
  await app.launchToCamera();
  await app.pressButton('Rehearse');
  await page.waitForTimeout(1200);
  await saveScreenshot('camera-rehearsing');
});

test('camera over a white wall', async ({ app, page, saveScreenshot }) => {
  await app.launchToCamera({ lowStorage: '1' });
  await page.addStyleTag({
    content: 'canvas { filter: brightness(0) invert(1) !important }',
  });
  await expect(app.getButton('Record')).toBeEnabled();
  await saveScreenshot('camera-white-wall');
});

test('camera with low storage', async ({ app, saveScreenshot }) => {
  await app.launchToCamera({ lowStorage: '1' });
  await expect(app.getButton('Record')).toBeEnabled();
  await saveScreenshot('camera-low-storage');
});

test('camera downloading', async ({ app, page, saveScreenshot }) => {
  await page.route('**/media/**', () => {});
  await app.launchToCamera();
  await expect(page.getByText('Downloading the sound…')).toBeVisible();
  await saveScreenshot('camera-downloading');
});

test('camera offline', async ({ app, saveScreenshot }) => {
  await app.launchToHome();
  await expect(app.getButton('Dub it')).toBeVisible();
  await app.setSwitch('offline', '1');
  await app.pressButton('Dub it');
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshot('camera-offline');
});

test('camera denied', async ({ app, saveScreenshot }) => {
  await app.launchToCamera({ cameraPermission: 'denied' });
  await expect(app.getButton('Open settings')).toBeVisible();
  await saveScreenshot('camera-denied');
});

test('camera unavailable', async ({ app, saveScreenshot }) => {
  await app.launchToCamera({ camera: 'none' });
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshot('camera-unavailable');
});

test('camera interrupted', async ({ app, page, saveScreenshot }) => {
  await app.launchToCamera({ cameraDelay: '1600' });
  await app.pressButton('Record');
  await page.waitForFunction(() =>
    document.body.innerText.includes('Get ready'),
  );
  await app.setSwitch('background', '1');
  await app.setSwitch('background', '0');
  await expect(page.getByText(/^Recording was interrupted/)).toBeInViewport();
  await saveScreenshot('camera-interrupted');
});
