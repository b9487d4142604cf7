import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/app-driver';
import { expect, test, TRANSIENT } from '../support/test';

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

async function pausePreview(app: AppDriver, page: Page) {
  await expect(app.getButton('Pause')).toBeVisible();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('audio')].some(
      audio => audio.currentTime > 1.4,
    ),
  );
  await app.pressButton('Pause');
}

test('voice studio', async ({ app, page, saveScreenshot }) => {
  await openEditor(app, page, 'AI line');
  await saveScreenshot('voice-studio-empty');

  await app.pressButton('Ideas');
  await expect(app.getButton('Three more')).toBeEnabled();
  await expect(app.getButton('Three more')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('voice-studio-ideas');
  await page.getByRole('dialog').getByRole('button').first().click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByLabel('Your line').fill(`${LINE} `.repeat(5));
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
  await pausePreview(app, page);
  await saveScreenshot('voice-studio-preview');

  await app.pressButton('Back');
  await app.getButton('Keep sound').hover();
  await saveScreenshot('voice-studio-keep');
});

async function generateWithoutResponse(app: AppDriver, page: Page) {
  await page.route('**/voice/line', () => {});
  await openEditor(app, page, 'AI line');
  await page.getByLabel('Your line').fill(LINE);
  await app.pressButton('Generate');
}

test(
  'voice studio generating',
  TRANSIENT,
  async ({ app, page, saveScreenshot }) => {
    await generateWithoutResponse(app, page);
    await saveScreenshot('voice-studio-generating');
  },
);

test('voice studio failure', async ({ app, page, saveScreenshot }) => {
  await generateWithoutResponse(app, page);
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

  await app.pressButton('Generate');
  await saveScreenshot('dialogue-blank');

  await app.pressButton('Add a turn');
  for (const [index, text] of TURNS.entries()) {
    await page.getByRole('textbox').nth(index).fill(text);
  }
  await saveScreenshot('dialogue');

  await app.pressButton('Speaker B: Bestie');
  await page.getByRole('radio', { name: 'Diva' }).hover();
  await saveScreenshot('dialogue-voice');
  await app.selectOption('Diva');

  await app.pressButton('Mood of turn 3: Neutral');
  await page.getByRole('radio', { name: 'Angry' }).hover();
  await saveScreenshot('dialogue-mood');
  await app.selectOption('Angry');

  await app.pressButton('Remove turn 3');
  await app.getButton('Delete').hover();
  await saveScreenshot('dialogue-remove');
  await app.pressButton('Cancel');

  await app.pressButton('Generate');
  await pausePreview(app, page);
  await saveScreenshot('dialogue-preview');
});
