import type { Page } from '@playwright/test';
import { createUserSoundRecord } from '../../test/fixtures/user-sounds';
import type { AppDriver } from '../support/app-driver';
import { seedUserSounds } from '../support/seed-user-sounds';
import { expect, test, TRANSIENT } from '../support/test';

const SOUNDS = [
  createUserSoundRecord({ id: '1', durationMs: 5000 }),
  createUserSoundRecord({
    id: '2',
    kind: 'ai_dialogue',
    name: 'Roommate court',
    durationMs: 14_000,
    transcript: new Array(4).fill(createUserSoundRecord().transcript[0]),
  }),
  createUserSoundRecord({
    id: '3',
    kind: 'imported',
    name: 'Beach clip audio',
    durationMs: 30_000,
  }),
  createUserSoundRecord({
    id: '4',
    name: 'I would go to the gym, but the gym never comes to me',
    durationMs: 4000,
    voiceIds: ['bestie'],
    moodIds: ['sarcastic'],
  }),
].map((sound, index) => ({
  ...sound,
  createdAt: `2027-01-0${9 - index}T10:00:00.000Z`,
}));

async function launchWithSounds(app: AppDriver, page: Page) {
  await seedUserSounds(page, SOUNDS);
  await app.launchToHome({ pro: '1' });
  await page.getByRole('tab', { name: 'My sounds' }).click();
  await expect(page.getByText('80 lines left')).toBeVisible();
}

test('my sounds, empty', async ({ app, page, saveScreenshot }) => {
  await app.launchToHome();
  await page.getByRole('tab', { name: 'My sounds' }).click();
  await expect(app.getButton('Write your first line')).toBeVisible();
  await saveScreenshot('my-sounds-empty');
});

test('my sounds', async ({ app, page, saveScreenshot }) => {
  await launchWithSounds(app, page);
  await saveScreenshot('my-sounds');

  await app.setSwitch('pro', '0');
  await expect(app.getButton('Import, Pro only')).toBeVisible();
  await saveScreenshot('my-sounds-lapsed');
  await app.setSwitch('pro', '1');

  await app.pressButton('More for Roommate court');
  await app.pressButton('Delete');
  await app.getButton('Delete sound').hover();
  await saveScreenshot('my-sounds-delete');
  await app.pressButton('Cancel');
  await expect(app.getButton('Cancel')).toBeHidden();

  await app.pressButton('More for My villain era');
  await app.getButton('Report').hover();
  await saveScreenshot('my-sounds-menu');

  await app.pressButton('Rename');
  await expect(app.getButton('Report')).toBeHidden();
  await app.getButton('Save').hover();
  await saveScreenshot('my-sounds-rename');
});

// A row keeps the offset and the side that it was swiped to, so each variant swipes anew.
test(
  'my sounds, swiped',
  TRANSIENT,
  async ({ app, page, saveScreenshot, screenshotVariants: [{ language }] }) => {
    await launchWithSounds(app, page);
    await app.setSwitch('language', language);
    const row = page.getByText('Roommate court');
    await row.hover();
    const { x, y, width } = (await row.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(
      x + width / 2 + (language === 'ar' ? 120 : -120),
      y + 10,
      { steps: 10 },
    );
    await page.mouse.up();
    await saveScreenshot('my-sounds-swipe');
  },
);
