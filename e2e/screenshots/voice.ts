import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/test';

const LINE = 'You call it a nap. I call it phase one of my plan.';
const TURNS = [
  'The court will now hear about the dishes.',
  'They are soaking, your honor.',
  'Since October?',
];

async function openEditor(app: AppDriver, page: Page, tileName: string) {
  await app.launchToHome({ pro: '1' });
  await page.getByRole('tab', { name: 'My sounds' }).click();
  await app.pressButton(tileName);
}

async function waitForPreview(app: AppDriver, page: Page) {
  await expect(app.getButton('Pause')).toBeVisible();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('audio')].some(
      audio => audio.currentTime > 1.4,
    ),
  );
}

test('voice studio', async ({ app, page, saveScreenshot }) => {
  await openEditor(app, page, 'AI line');
  await saveScreenshot('voice-studio-empty');

  await app.pressButton('Ideas');
  await expect(app.getButton('Three more')).toBeEnabled();
  await page.waitForTimeout(800);
  await saveScreenshot('voice-studio-ideas');
  await page.keyboard.press('Escape');

  await page.getByLabel('Your line').fill(LINE.repeat(5));
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot('voice-studio-too-long');

  await page.getByLabel('Your line').fill(LINE);
  await app.selectOption('Villain');
  await app.selectOption('Dramatic');
  await saveScreenshot('voice-studio');

  await app.setSwitch('offline', '1');
  await expect(app.getButton('Generate')).toBeDisabled();
  await saveScreenshot('voice-studio-offline');
  await app.setSwitch('offline', '0');

  await app.pressButton('Generate');
  await waitForPreview(app, page);
  await saveScreenshot('voice-studio-preview');

  await app.pressButton('Back');
  await expect(app.getButton('Keep sound')).toBeInViewport();
  await page.waitForTimeout(800);
  await saveScreenshot('voice-studio-keep');
});

test('voice studio failures', async ({ app, page, saveScreenshot }) => {
  await page.route('**/voice/line', () => {});
  await openEditor(app, page, 'AI line');
  await page.getByLabel('Your line').fill(LINE);
  await app.pressButton('Generate');
  await saveScreenshot('voice-studio-generating');

  await expect(app.getButton('Try again')).toBeVisible();
  await saveScreenshot('voice-studio-failed');
});

test('voice studio without lines', async ({ app, page, saveScreenshot }) => {
  await page.route('**/quota', async route => {
    const quota = await (await route.fetch()).json();
    await route.fulfill({ json: { ...quota, used: 80, remainingCount: 0 } });
  });
  await openEditor(app, page, 'AI line');
  await expect(app.getButton('Generate')).toBeDisabled();
  await saveScreenshot('voice-studio-blocked');
});

test('dialogue', async ({ app, page, saveScreenshot }) => {
  await openEditor(app, page, 'Dialogue');
  await saveScreenshot('dialogue-empty');

  await app.pressButton('Add a turn');
  for (const [index, text] of TURNS.entries()) {
    await page.getByRole('textbox').nth(index).fill(text);
  }
  await saveScreenshot('dialogue');

  await app.pressButton('Speaker B: Bestie');
  await page.waitForTimeout(800);
  await saveScreenshot('dialogue-voice');
  await app.selectOption('Diva');

  await app.pressButton('Generate');
  await waitForPreview(app, page);
  await saveScreenshot('dialogue-preview');
});
