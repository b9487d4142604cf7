import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../../test/fakes/fake-services';
import { advanceTime, press } from '../../../test/launch-app';
import { launchToCamera } from '../../../test/record-take';

const COUNTDOWN_MS = 3000;

const getRecordButton = () => screen.getByRole('button', { name: 'Record' });
const listVideoPaths = ({ files }: FakeServices) =>
  [...files.contents.keys()].filter(path => path.endsWith('.mp4'));

async function recordFor(durationMs: number, services = createFakeServices()) {
  await launchToCamera(services);
  await press('Record');
  await advanceTime(COUNTDOWN_MS + durationMs);
  return services;
}

describe('the countdown', () => {
  it('is announced to screen readers', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    announce.mockClear();

    await recordFor(0);

    expect(announce.mock.calls).toEqual([['3'], ['2'], ['1']]);
  });

  it('is skipped with the timer off', async () => {
    const { camera } = await launchToCamera();
    await press('Timer: 3 s');
    await press('Timer: 10 s');

    await press('Record');
    await advanceTime(100);

    expect(camera.captures).toHaveLength(1);
  });

  it.each<[string, (services: FakeServices) => unknown]>([
    ['Cancel', () => press('Cancel')],
    ['Back', ({ device }) => act(device.pressBack)],
    ['the background', ({ device }) => act(() => device.setForeground(false))],
  ])('starts nothing after %s', async (_name, cancel) => {
    const services = await launchToCamera();
    await press('Record');
    await advanceTime(1500);

    await cancel(services);
    await advanceTime(COUNTDOWN_MS);

    expect(services.camera.captures).toEqual([]);
    expect(services.audio.playbacks).toEqual([]);
    expect(getRecordButton()).toBeEnabled();
  });
});

it.each([
  ['Cancel', []],
  ['Stop', ['Timer: 3 s', 'Timer: 10 s']],
])(
  'records one take when the second half of a double tap lands on %s',
  async (buttonName, timerButtonNames) => {
    const { audio, camera } = await launchToCamera();
    for (const name of timerButtonNames) {
      await press(name);
    }

    await press('Record');
    await advanceTime(200);
    await press(buttonName);
    await advanceTime(4000);

    expect(camera.captures).toMatchObject([{ durationMs: null }]);
    expect(audio.getPlayingPaths()).toHaveLength(1);
  },
);

it('keeps no dub and says why after a stop within 1 s', async () => {
  const services = await recordFor(900);

  await press('Stop');

  expect(screen.getByText(/^That was too short/)).toBeOnTheScreen();
  expect(listVideoPaths(services)).toEqual([]);
  expect(getRecordButton()).toBeEnabled();
});

it('never plays the sound when the app leaves before the first frame', async () => {
  const services = createFakeServices();
  services.camera.firstFrameDelayMs = 1600;
  await recordFor(400, services);

  await act(async () => services.device.setForeground(false));
  await advanceTime(2000);

  expect(services.audio.playbacks).toEqual([]);
  expect(listVideoPaths(services)).toEqual([]);
});

it('holds the interruption notice until the user returns', async () => {
  const { device } = await recordFor(500);

  await act(async () => device.setForeground(false));
  await advanceTime(100);
  expect(screen.queryByText(/^Recording was interrupted/)).toBeNull();
  await act(async () => device.setForeground(true));

  expect(screen.getByText(/^Recording was interrupted/)).toBeOnTheScreen();
});

it('stops the sound and offers another take after a capture failure', async () => {
  const { audio, camera } = await recordFor(2000);

  camera.captures[0].fail();
  await advanceTime(100);

  expect(screen.getByText(/^That take couldn’t be recorded/)).toBeOnTheScreen();
  expect(audio.getPlayingPaths()).toEqual([]);
  expect(getRecordButton()).toBeEnabled();
});
