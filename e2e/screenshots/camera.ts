import type { Page } from '@playwright/test';
import { expect, test, TRANSIENT } from '../support/test';

/** Each position is inside a word of the sound's second line. */
const REHEARSALS = [
  { name: 'rehearsing', soundId: 'the-last-slice', positionMs: 2600 },
  { name: 'duet', soundId: 'anything-is-fine', positionMs: 2300 },
  { name: 'arabic-line', soundId: 'just-one-bite', positionMs: 2550 },
  { name: 'japanese-line', soundId: 'the-pudding-case', positionMs: 2950 },
  { name: 'hindi-line', soundId: 'full-marks', positionMs: 2850 },
  { name: 'beat', soundId: 'kitchen-disco', positionMs: 5000 },
];

/** Stalls the playing sound at `positionMs`, which freezes the teleprompter. */
async function stallSound(page: Page, positionMs: number) {
  await page.waitForFunction(positionSeconds => {
    const audio = document.querySelector('audio')!;
    if (audio.currentTime >= positionSeconds) {
      audio.pause();
      return true;
    }
  }, positionMs / 1000);
}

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

for (const { name, soundId, positionMs } of REHEARSALS) {
  test(`camera rehearsing ${soundId}`, async ({
    app,
    page,
    saveScreenshot,
  }) => {
    await app.featureSound(soundId);
    await app.launchToCamera();
    await app.selectOption('2×');
    await app.pressButton('Rehearse');
    await stallSound(page, positionMs);
    await saveScreenshot(`camera-${name}`);
  });
}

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

test('camera downloading', TRANSIENT, async ({ app, page, saveScreenshot }) => {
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

test('camera interrupted', TRANSIENT, async ({ app, page, saveScreenshot }) => {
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

test(
  'camera capture failure',
  TRANSIENT,
  async ({ app, page, saveScreenshot }) => {
    await app.launchToCamera();
    await page.evaluate(() => {
      VideoEncoder.prototype.configure = () => {
        throw new Error('The encoder is unavailable.');
      };
    });
    await app.pressButton('Record');
    await expect(page.getByText(/^That take couldn’t be/)).toBeInViewport();
    await saveScreenshot('camera-capture-failed');
  },
);
