import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchToHome, press } from '../../../test/launch-app';
import { DownloadError } from '../../services/files';

const AUDIO_PATH = 'audio-cache/the-last-slice.1.m4a';
const PLAY = 'Play The Last Slice';
const PAUSE = 'Pause The Last Slice';

function delayDownloads(services, delayMs) {
  services.network.routes['GET /media'] = () =>
    new Promise(resolve => setTimeout(resolve, delayMs, new Response('audio')));
}

it('downloads and plays the sound of the day', async () => {
  const { audio } = await launchToHome();
  await press(PLAY);
  expect(audio.getPlayingPaths()).toEqual([AUDIO_PATH]);
});

it('resumes from where it was paused', async () => {
  const { audio } = await launchToHome();
  await press(PLAY);
  await advanceTime(1000);
  await press(PAUSE);
  await press(PLAY);
  expect(audio.playbacks.map(playback => playback.startPositionMs)).toEqual([
    0, 1000,
  ]);
});

it('offers Play again when the sound ends', async () => {
  await launchToHome();
  await press(PLAY);
  await advanceTime(6100);
  expect(screen.getByRole('button', { name: PLAY })).toBeOnTheScreen();
});

it('asks to connect when the sound is not cached offline', async () => {
  const { network } = await launchToHome();
  act(() => network.setOnline(false));
  await press(PLAY);
  expect(screen.getByText('Connect to download this sound')).toBeOnTheScreen();
});

it('plays on a second try once the connection is back', async () => {
  const { audio, network } = await launchToHome();
  act(() => network.setOnline(false));
  await press(PLAY);
  act(() => network.setOnline(true));
  await press(PLAY);
  expect(audio.getPlayingPaths()).toEqual([AUDIO_PATH]);
});

it('asks for space when the download fills the disk', async () => {
  const { device, files } = await launchToHome();
  device.getFreeStorageBytes.mockResolvedValue(0);
  files.downloadFile.mockRejectedValue(
    new DownloadError(null, 'Write failed.'),
  );
  await press(PLAY);
  expect(
    screen.getByText('Free up some space to download this sound'),
  ).toBeOnTheScreen();
});

it('says so when the sound cannot be played', async () => {
  const { audio } = await launchToHome();
  await press(PLAY);
  act(() => audio.fail());
  expect(screen.getByText('This sound couldn’t be played')).toBeOnTheScreen();
});

it('stops when Camera opens', async () => {
  const { audio } = await launchToHome();
  await press(PLAY);
  await press('Dub it');
  expect(audio.getPlayingPaths()).toEqual([]);
});

it.each([
  ['Camera opened', () => press('Dub it')],
  ['it was cancelled', () => press(PAUSE)],
  [
    'the app was backgrounded',
    ({ device }) => act(() => device.setForeground(false)),
  ],
])('stays silent when the download ends after %s', async (_, leave) => {
  const services = await launchToHome();
  delayDownloads(services, 2000);
  await press(PLAY);
  await leave(services);
  await advanceTime(3000);
  expect(services.audio.playbacks).toEqual([]);
});
