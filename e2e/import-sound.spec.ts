import { generateWav } from './support/generate-wav';
import { ImportDriver } from './support/import-driver';
import { convertWav } from './support/run-ffmpeg';
import { expect, test } from './support/test';

const VIDEO_INPUT = '-f lavfi -i color=size=64x64:rate=1';

test('acceptance check 10: the window at 45–75 s of a 2-minute file saves those 30 s', async ({
  app,
  page,
}) => {
  const importer = new ImportDriver(page, app);
  await importer.launchToImport();
  await importer.chooseFile('Tones.wav', generateWav(120));

  await importer.dragWindow(45, 120);
  await importer.saveSound();

  const { durationSeconds, pitchesHz } = await importer.analyzeSavedSound(
    'Tones',
  );
  expect(durationSeconds).toBeCloseTo(30, 1);
  expect(pitchesHz).toEqual(
    Array.from({ length: 30 }, (_, index) => 425 + 5 * index),
  );
});

for (const language of ['en', 'ar'] as const) {
  test(`dragging the fine-tune waveform a tenth to the left starts 3 s later (${language})`, async ({
    app,
    page,
  }) => {
    const importer = new ImportDriver(page, app);
    await importer.launchToImport();
    await importer.chooseFile('Tones.wav', generateWav(120));
    await page.getByRole('slider').waitFor();
    await app.setSwitch('language', language);

    await importer.dragDetail(-0.1);

    const startMs = Number(
      await page.getByRole('slider').getAttribute('aria-valuenow'),
    );
    expect(Math.abs(startMs - 3000)).toBeLessThanOrEqual(500);
  });
}

test('refuses a text file named .mp3', async ({ app, page }) => {
  const importer = new ImportDriver(page, app);
  await importer.launchToImport();

  await importer.chooseFile('notes.mp3', Buffer.from('Buy milk.\n'));

  await expect(page.getByText('This file can’t be read')).toBeVisible();
});

test.describe('encoded files', () => {
  const FORMATS = [
    [
      'cover-art.mp3',
      40,
      '0:40',
      `${VIDEO_INPUT}:duration=1 -map 0 -map 1 -c:v mjpeg -ar 44100`,
    ],
    ['headerless-vbr.mp3', 40, '0:40', '-ar 44100 -q:a 2 -write_xing 0'],
    ['aac.m4a', 40, '0:40', '-ar 44100'],
    ['voice.opus', 40, '0:40', '-c:a libopus'],
    ['video.mp4', 360, '6:00', `${VIDEO_INPUT}:duration=360`],
  ] as const;

  for (const [fileName, fileSeconds, expectedDuration, options] of FORMATS) {
    test(`imports ${fileName} with its decoded duration`, async ({
      app,
      page,
    }) => {
      const importer = new ImportDriver(page, app);
      await importer.launchToImport();

      await importer.chooseFile(
        fileName,
        convertWav(generateWav(fileSeconds), fileName, options),
      );

      await expect(page.getByText(expectedDuration).first()).toBeVisible();
      await importer.saveSound();
    });
  }

  test('refuses a video without an audio track', async ({ app, page }) => {
    const importer = new ImportDriver(page, app);
    await importer.launchToImport();

    await importer.chooseFile(
      'mute.mp4',
      convertWav(generateWav(1), 'mute.mp4', `${VIDEO_INPUT}:duration=5 -an`),
    );

    await expect(page.getByText('This file has no sound')).toBeVisible();
  });
});
