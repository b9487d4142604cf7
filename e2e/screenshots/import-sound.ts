import { generateWav } from '../support/generate-wav';
import { ImportDriver } from '../support/import-driver';
import { expect, test } from '../support/test';

test('import', async ({ app, page, saveScreenshot }) => {
  const importer = new ImportDriver(page, app);
  await importer.launchToImport();
  await expect(app.getButton('Choose a file')).toBeVisible();
  await saveScreenshot('import-choose');

  await importer.chooseFile('Podcast.wav', generateWav(602));
  await expect(page.getByText('This file is too long')).toBeVisible();
  await saveScreenshot('import-too-long');

  const chooser = page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  await expect(page.getByText('Reading the sound…')).toBeVisible();
  await saveScreenshot('import-reading');

  await (
    await chooser
  ).setFiles({ name: 'Beach day.wav', buffer: generateWav(120), mimeType: '' });
  await importer.dragWindow(45, 120);
  await app.pressButton('Play Beach day');
  await page.waitForFunction(
    () => (document.querySelector('audio')?.currentTime ?? 0) > 2,
  );
  await app.pressButton('Pause Beach day');
  await saveScreenshot('import');

  await app.pressButton('Back');
  await app.getButton('Leave').hover();
  await saveScreenshot('import-leave');
});

test('import of a long and a short file', async ({
  app,
  page,
  saveScreenshot,
}) => {
  const importer = new ImportDriver(page, app);
  await importer.launchToImport();
  await importer.chooseFile(
    'Grandma tells the story of the runaway wedding cake.wav',
    generateWav(600),
  );
  await importer.dragWindow(400, 600);
  await app.pressButton('Start 0.1 s later');
  await saveScreenshot('import-long');

  await app.pressButton('Change');
  await importer.chooseFile('Doorbell.wav', generateWav(12));
  await expect(app.getButton('Choose a file')).toBeHidden();
  await expect(page.getByText('Short enough to use in full')).toBeVisible();
  await saveScreenshot('import-short');

  await app.pressButton('Change');
  await importer.chooseFile('notes.mp3', Buffer.from('Buy milk.'));
  await expect(app.getButton('Choose a file')).toBeHidden();
  await expect(page.getByText('This file can’t be read')).toBeVisible();
  await saveScreenshot('import-replacement-refused');
});
