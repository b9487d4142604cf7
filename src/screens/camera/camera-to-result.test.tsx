import { act, screen } from '@testing-library/react-native';
import { getPlayingClips, waitForClip } from '../../../test/compose-clip';
import {
  createFakeServices,
  type FakeServices,
} from '../../../test/fakes/fake-services';
import { advanceTime, press } from '../../../test/launch-app';
import {
  launchToCamera,
  launchToResult,
  recordTake,
} from '../../../test/record-take';

const COUNTDOWN_MS = 3000;

async function waitForPlayingClip(services: FakeServices) {
  await waitForClip();
  return getPlayingClips(services)[0];
}

async function retake() {
  await press('Retake');
  await recordTake();
}

it.each([0, 400, 1600])(
  'yields a full clip in sync when the first frame comes %i ms late',
  async firstFrameDelayMs => {
    const services = createFakeServices();
    services.camera.firstFrameDelayMs = firstFrameDelayMs;

    await launchToResult(services);

    const { video } = await waitForPlayingClip(services);
    const clipStartMs =
      services.camera.captures[0].videoOriginMs + video.trimStartMs;
    expect(video.durationMs).toBe(6000);
    expect(
      Math.abs(clipStartMs - services.audio.playbacks[0].startTimeMs),
    ).toBeLessThanOrEqual(33);
  },
);

it('trims the time that the sound takes to become audible', async () => {
  const services = await launchToCamera();
  await press('Record');
  services.audio.stall(COUNTDOWN_MS + 500);

  await advanceTime(COUNTDOWN_MS + 7000);

  const { video } = await waitForPlayingClip(services);
  expect(video.durationMs).toBe(6000);
  expect(video.trimStartMs).toBeGreaterThanOrEqual(400);
  expect(video.trimStartMs).toBeLessThanOrEqual(500);
});

it('captures 18 s for a 6 s clip at 3×, also in a retake', async () => {
  const services = await launchToCamera();
  await press('3×', 'radio');

  await recordTake();
  const firstClip = await waitForPlayingClip(services);
  await retake();
  const secondClip = await waitForPlayingClip(services);

  const expectedVideo = { durationMs: 6000, speed: 3, maxFrameRate: 30 };
  expect([firstClip.video, secondClip.video]).toMatchObject([
    expectedVideo,
    expectedVideo,
  ]);
  expect(
    services.camera.captures.map(({ durationMs }) =>
      Math.round(durationMs! / 1000),
    ),
  ).toEqual([18, 18]);
});

it('plays one sound at a time through five retakes, and leaves nothing open', async () => {
  const services = await launchToResult();
  const { audio, camera, VideoPlayer } = services;

  for (let retakeIndex = 0; retakeIndex < 5; retakeIndex++) {
    await waitForClip();
    expect(VideoPlayer.getPlayingPaths()).toHaveLength(1);
    expect(audio.getPlayingPaths()).toEqual([]);
    await press('Retake');
    await press('Record');
    await advanceTime(COUNTDOWN_MS + 2000);
    expect(VideoPlayer.getPlayingPaths()).toEqual([]);
    expect(audio.getPlayingPaths()).toHaveLength(1);
    await press('Stop');
  }
  await waitForClip();
  await press('Save to My Dubs');

  expect(audio.getOpenPlayerCount()).toBe(0);
  expect(VideoPlayer.getMountedPlayers()).toEqual([]);
  expect(camera.preview).toBeNull();
});

describe.each<[string, (services: FakeServices) => void]>([
  ['the app is backgrounded', ({ device }) => device.setForeground(false)],
  ['a call pauses the sound', ({ audio }) => audio.interrupt()],
  ['a call ends the capture', ({ camera }) => camera.captures[0].interrupt()],
])('when %s 4 s into a take', (_cause, interrupt) => {
  async function recordInterruptedTake() {
    const services = await launchToCamera();
    await press('Record');
    await advanceTime(COUNTDOWN_MS + 4050);
    await act(async () => interrupt(services));
    await act(async () => services.device.setForeground(true));
    return services;
  }

  it('stops the sound and keeps the 4 s', async () => {
    const services = await recordInterruptedTake();

    expect(services.audio.getPlayingPaths()).toEqual([]);
    expect(screen.getByText(/Here’s what you got/)).toBeOnTheScreen();
    const { video } = await waitForPlayingClip(services);
    expect(video.durationMs / 1000).toBeCloseTo(4, 0);
  });

  it('records the next take in full', async () => {
    const services = await recordInterruptedTake();

    await retake();

    expect((await waitForPlayingClip(services)).video.durationMs).toBe(6000);
  });
});

it('ends the take when the sound stalls', async () => {
  const services = await launchToCamera();
  await press('Record');
  await advanceTime(COUNTDOWN_MS + 2000);

  services.audio.stall(300);
  await advanceTime(1000);

  expect(screen.getByText(/^Recording was interrupted/)).toBeOnTheScreen();
  expect(services.camera.preview).toBeNull();
});

it.each([300, 5000])(
  'cuts the clip where a stall of %d ms began',
  async stallDurationMs => {
    const services = await launchToCamera();
    await press('Record');
    await advanceTime(COUNTDOWN_MS + 2000);

    services.audio.stall(stallDurationMs);
    await advanceTime(2500);

    const { video } = await waitForPlayingClip(services);
    expect(video.durationMs).toBeGreaterThanOrEqual(1800);
    expect(video.durationMs).toBeLessThanOrEqual(2000);
  },
);

it('composes the clip with the chosen look', async () => {
  const services = await launchToCamera();
  await press('Noir', 'radio');
  const previewMatrix = services.camera.preview?.colorMatrix;

  await recordTake();

  const { video } = await waitForPlayingClip(services);
  expect(video.colorMatrix).toEqual(previewMatrix);
});

it('returns to the same dub when Camera closes during a retake', async () => {
  const services = await launchToResult();
  const firstClip = await waitForPlayingClip(services);

  await press('Retake');
  await press('Close');

  expect(await waitForPlayingClip(services)).toEqual(firstClip);
});

it('finishes a take and its retake when the UTC date changes during it', async () => {
  const services = await launchToCamera();
  jest.setSystemTime(new Date('2027-01-10T23:59:55Z'));

  await recordTake();
  const firstClip = await waitForPlayingClip(services);
  await retake();
  const secondClip = await waitForPlayingClip(services);

  expect(firstClip.video.durationMs).toBe(6000);
  expect(secondClip.video.durationMs).toBe(6000);
  expect(services.camera.captures).toHaveLength(2);
});
