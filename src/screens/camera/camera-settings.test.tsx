import { act, screen } from '@testing-library/react-native';
import { advanceTime, press, relaunchApp } from '../../../test/launch-app';
import { launchToCamera } from '../../../test/record-take';

it('offers six speeds and nine looks', async () => {
  await launchToCamera();

  expect(screen.getAllByRole('radio', { name: /×$/ })).toHaveLength(6);
  expect(screen.getAllByRole('radio', { name: /^[A-Z]/ })).toHaveLength(9);
});

it.each([
  ['0.5×', 'Mime it fast, get slow motion'],
  ['1×', 'Mime it at normal speed'],
  ['3×', 'Mime it slowly, get a sped-up clip'],
])('explains the speed %s', async (speedName, expectedHint) => {
  await launchToCamera();

  await press(speedName, 'radio');

  expect(screen.getByText(expectedHint)).toBeVisible();
});

it.each([
  ['0.75×', 60],
  ['1×', 30],
])('captures %s at %i fps', async (speedName, expectedFrameRate) => {
  const { camera } = await launchToCamera();

  await press(speedName, 'radio');

  expect(camera.preview?.frameRate).toBe(expectedFrameRate);
});

it('shows the chosen look on the live preview', async () => {
  const { camera } = await launchToCamera();

  await press('Mono', 'radio');

  expect(camera.preview?.colorMatrix.slice(0, 3)).toEqual(
    [0.232, 0.781, 0.079].map(weight => expect.closeTo(weight)),
  );
});

it('cycles the timer through 3 s, 10 s and off', async () => {
  await launchToCamera();

  await press('Timer: 3 s');
  await press('Timer: 10 s');
  await press('Timer: Off');

  expect(screen.getByRole('button', { name: 'Timer: 3 s' })).toBeVisible();
});

it('remembers the camera, speed, timer and look after a relaunch', async () => {
  const services = await launchToCamera();
  await press('Flip to the back camera');
  await press('2×', 'radio');
  await press('Timer: 3 s');
  await press('Retro', 'radio');

  await relaunchApp(services);
  await press('Dub it');

  expect(services.camera.preview?.position).toBe('back');
  expect(screen.getByRole('radio', { name: '2×' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Timer: 10 s' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Retro' })).toBeChecked();
});

it('offers no setting during a take', async () => {
  await launchToCamera();

  await press('Record');
  await advanceTime(4000);

  expect(screen.queryAllByRole('radio')).toEqual([]);
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Stop' }),
  ]);
});

it('rehearses at the chosen speed without recording', async () => {
  const { audio, camera } = await launchToCamera();
  await press('2×', 'radio');

  await press('Rehearse');
  await advanceTime(12_100);

  expect(audio.playbacks).toMatchObject([{ rate: 0.5 }]);
  expect(camera.captures).toEqual([]);
  expect(screen.getByRole('button', { name: 'Rehearse' })).toBeVisible();
});

it('starts a rehearsal over after an interruption', async () => {
  const { audio } = await launchToCamera();
  await press('Rehearse');
  await advanceTime(2000);
  act(audio.interrupt);

  await press('Rehearse');

  expect(audio.playbacks[1].startPositionMs).toBe(0);
});

it('starts the sound over when Record follows a rehearsal', async () => {
  const { audio } = await launchToCamera();
  await press('Rehearse');
  await advanceTime(2000);

  await press('Record');
  await advanceTime(3200);

  expect(audio.playbacks).toMatchObject([
    { startPositionMs: 0 },
    { startPositionMs: 0 },
  ]);
});

it('keeps the screen awake until Camera closes', async () => {
  const { device } = await launchToCamera();
  expect(device.setKeepAwake).toHaveBeenLastCalledWith(true);

  await press('Close');

  expect(device.setKeepAwake).toHaveBeenLastCalledWith(false);
});

it('releases the camera and the player on Back', async () => {
  const { audio, camera, device } = await launchToCamera();

  act(device.pressBack);
  await advanceTime();

  expect(camera.preview).toBeNull();
  expect(audio.getOpenPlayerCount()).toBe(0);
});
