import { encodeRecord } from '../../src/storage/record-format';
import { createUserSoundRecord } from '../../test/fixtures/user-sounds';
import { expect, test } from '../support/test';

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

test('my sounds, empty', async ({ app, page, saveScreenshot }) => {
  await app.launchToHome();
  await page.getByRole('tab', { name: 'My sounds' }).click();
  await expect(app.getButton('Write your first line')).toBeVisible();
  await saveScreenshot('my-sounds-empty');
});

test('my sounds', async ({ app, page, saveScreenshot }) => {
  await page.addInitScript(
    records =>
      records.forEach(([key, text]) => localStorage.setItem(key, text)),
    SOUNDS.map(sound => [`app:user-sounds/${sound.id}`, encodeRecord(sound)]),
  );
  await app.launchToHome({ pro: '1' });
  await page.getByRole('tab', { name: 'My sounds' }).click();
  await expect(page.getByText('80 lines left')).toBeVisible();
  await saveScreenshot('my-sounds');

  await app.setSwitch('pro', '0');
  await expect(app.getButton('Import, Pro only')).toBeVisible();
  await saveScreenshot('my-sounds-lapsed');
  await app.setSwitch('pro', '1');

  const { y } = (await page.getByText('Roommate court').boundingBox())!;
  await page.mouse.move(200, y + 10);
  await page.mouse.down();
  await page.mouse.move(20, y + 10, { steps: 10 });
  await page.mouse.up();
  await app.getButton('Delete').hover();
  await saveScreenshot('my-sounds-swipe');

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
