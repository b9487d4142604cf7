import { fireEvent, screen } from '@testing-library/react-native';
import {
  describeNextFile,
  getWindowText,
  launchToImport,
  launchToImportEditor,
  saveImport,
  waitForImportJobs,
} from '../../../test/import-sound';
import { press, relaunchApp } from '../../../test/launch-app';
import { listFileContents } from '../../../test/launch-my-sounds';

function stepWindowForward(stepCount: number) {
  for (let index = 0; index < stepCount; index++) {
    fireEvent(
      screen.getByRole('slider', { name: 'Part to keep' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'increment' },
      },
    );
  }
}

it('acceptance check 10: saves 45–75 s of a 2-minute file as a 30 s sound', async () => {
  const services = await launchToImportEditor(120_000);
  stepWindowForward(9);

  await saveImport();

  expect(screen.getByText('Imported · 0:30')).toBeVisible();
  expect(listFileContents(services, 'user-sounds')).toEqual([
    'picked audio from 45000 ms for 30000 ms',
  ]);
});

it('saves a shorter file at its decoded duration, not the estimated one', async () => {
  const services = await launchToImport();
  describeNextFile(services, { durationMs: 19_000 }, 12_400);
  await press('Choose a file');

  await saveImport();

  expect(listFileContents(services, 'user-sounds')).toEqual([
    'picked audio from 0 ms for 12400 ms',
  ]);
});

it('imports the soundtrack of a 6-minute gallery video', async () => {
  const services = await launchToImport();
  describeNextFile(services, { durationMs: 360_000, hasVideo: true });
  await press('Choose a gallery video');

  await saveImport();

  expect(listFileContents(services, 'user-sounds')).toEqual([
    'gallery video from 0 ms for 30000 ms',
  ]);
});

it('moves the window of a 10-minute file by tenths of a second', async () => {
  await launchToImportEditor(600_000);
  stepWindowForward(20);

  await press('Start 1 s later');
  await press('Start 0.1 s earlier');

  expect(getWindowText()).toBe('From 5:00.9 to 5:30.9');
});

it('stops the window at the end of the file', async () => {
  await launchToImportEditor(37_250);

  stepWindowForward(3);

  expect(getWindowText()).toBe('From 0:07.2 to 0:37.2');
});

it('plays the new window when it moves during the preview', async () => {
  const { audio, files } = await launchToImportEditor();
  await press('Play Beach day');
  await waitForImportJobs();

  await press('Start 1 s later');
  await waitForImportJobs();

  expect(audio.getPlayingPaths().map(files.readFile)).toEqual([
    'picked audio from 1000 ms for 30000 ms',
  ]);
});

it('lists the sound under its typed name after a relaunch', async () => {
  const services = await launchToImportEditor();
  fireEvent.changeText(screen.getByLabelText('Name'), '  ../Sea  waves 🌊 ');
  await saveImport();

  await relaunchApp(services);
  await press('My sounds', 'tab');

  expect(screen.getByText('../Sea waves 🌊')).toBeVisible();
});

it('does not save without a name', async () => {
  await launchToImportEditor();

  fireEvent.changeText(screen.getByLabelText('Name'), '  ');

  expect(screen.getByText('Give your sound a name.')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Save to My sounds' }),
  ).toBeDisabled();
});

it('saves on a second attempt after a failed write', async () => {
  const services = await launchToImportEditor();
  services.storage.setItem.mockRejectedValueOnce(new Error('I/O error'));
  await saveImport();
  expect(
    screen.getByText('This sound couldn’t be saved. Try again.'),
  ).toBeOnTheScreen();

  await saveImport();

  expect(listFileContents(services, 'user-sounds')).toHaveLength(1);
});

it('leaves no temporary file after saving', async () => {
  const services = await launchToImportEditor();

  await saveImport();

  expect(listFileContents(services, 'temporary')).toEqual([]);
});

it('asks before leaving with a chosen file', async () => {
  await launchToImportEditor();

  await press('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('deletes the temporary files when the user leaves', async () => {
  const services = await launchToImportEditor();
  await waitForImportJobs();

  await press('Back');
  await press('Leave');

  expect(listFileContents(services, 'temporary')).toEqual([]);
});
