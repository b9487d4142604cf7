import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/fake-services';
import {
  describeNextFile,
  getWindowText,
  launchToImport,
  launchToImportEditor,
  waitForImportJobs,
} from '../../../test/import-sound';
import { press } from '../../../test/launch-app';
import { listFileContents } from '../../../test/launch-my-sounds';
import { MediaError } from '../../services/media-engine';

it.each<[string, (services: FakeServices) => void]>([
  [
    'This file has no sound',
    services =>
      describeNextFile(services, { durationMs: 8000, hasAudio: false }),
  ],
  [
    'This file is too long',
    services => describeNextFile(services, { durationMs: 601_000 }),
  ],
  [
    'This file can’t be read',
    ({ mediaEngine }) =>
      mediaEngine.probeMedia.mockRejectedValueOnce(
        new MediaError('unreadable', 'Unknown format.'),
      ),
  ],
])('says "%s" without decoding or storing', async (message, describeFile) => {
  const services = await launchToImport();
  describeFile(services);

  await press('Choose a file');

  expect(screen.getByText(message)).toBeVisible();
  expect(services.mediaEngine.extractWaveformPeaks).not.toHaveBeenCalled();
  expect([...services.files.contents.values()]).not.toContain('picked audio');
});

it('refuses a file that only decodes to over 10 minutes', async () => {
  const services = await launchToImport();
  describeNextFile(services, { durationMs: 500_000 }, 620_000);

  await press('Choose a file');

  expect(screen.getByText('This file is too long')).toBeVisible();
});

it('accepts a 10-minute file with encoder padding', async () => {
  await launchToImportEditor(600_048);

  expect(getWindowText()).toBe('From 0:00 to 0:30');
});

it('keeps the chosen file and window when its replacement is refused', async () => {
  const services = await launchToImportEditor();
  await press('Start 1 s later');
  describeNextFile(services, { durationMs: 8000, hasAudio: false });

  await press('Change');
  await press('Choose a file');

  expect(screen.getByText('This file has no sound')).toBeVisible();
  expect(getWindowText()).toBe('From 0:01 to 0:31');
});

it('returns to the choice when the picker is cancelled', async () => {
  const { filePicker } = await launchToImport();
  filePicker.pickMediaFile.mockResolvedValueOnce(null);

  await press('Choose a file');

  expect(screen.getByText('Dub any sound')).toBeVisible();
});

it('deletes the file when decoding is cancelled', async () => {
  const services = await launchToImport();
  describeNextFile(services, { durationMs: 120_000 });
  services.mediaEngine.extractWaveformPeaks
    .mockReset()
    .mockImplementation(
      (_plan, options) =>
        new Promise((_resolve, reject) =>
          options!.signal!.addEventListener('abort', () =>
            reject(new MediaError('cancelled', 'Aborted.')),
          ),
        ),
    );
  await press('Choose a file');

  await press('Cancel');
  await waitForImportJobs();

  expect(listFileContents(services, 'temporary')).toEqual([]);
});
