import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { AppState, Platform } from 'react-native';
import { mediaEngine } from '../media-engine';
import { startCapture } from './capture';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/mock-react-native-fs'),
);
jest.mock('../media-engine', () => ({
  mediaEngine: { probeMedia: jest.fn() },
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  const startMs = Date.now();
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now() - startMs);
  mediaEngine.probeMedia.mockResolvedValue({ durationMs: 4000 });
});

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

/** Starts at time 0 on a recorder that reports each frame 100 ms after its capture. */
function startWithRecorder(firstFrameMs = 0) {
  const controller = new AbortController();
  const recorder = {
    filePath: '/tmp/recording.mp4',
    get recordedDuration() {
      return Math.max(0, performance.now() - firstFrameMs - 100) / 1000;
    },
    async startRecording(onFinished, onError) {
      recorder.finish = onFinished;
      recorder.fail = onError;
    },
    stopRecording: jest.fn(async () => recorder.finish()),
  };
  const videoOutput = { createRecorder: async () => recorder };
  const starting = startCapture(
    { videoOutput, frameRate: 25, signal: controller.signal },
    'take.mp4',
  );
  return { controller, recorder, starting };
}

async function recordFor(durationMs, firstFrameMs = 0) {
  const started = startWithRecorder(firstFrameMs);
  await jest.advanceTimersByTimeAsync(durationMs);
  return { ...started, capture: await started.starting };
}

it('resolves only when frames flow', async () => {
  const onStart = jest.fn();
  startWithRecorder(1600).starting.then(onStart);

  await jest.advanceTimersByTimeAsync(1600);
  expect(onStart).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(200);
  expect(onStart).toHaveBeenCalled();
});

it('rejects when no frame arrives within 5 s', async () => {
  const outcome = startWithRecorder(Infinity).starting.catch(error => error);

  await jest.advanceTimersByTimeAsync(5100);

  expect((await outcome).message).toBe('The capture ended without a frame.');
});

it.each([0, 400, 1600])(
  'locates a first frame %d ms after the start call on Android',
  async firstFrameMs => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { capture } = await recordFor(firstFrameMs + 3980, firstFrameMs);

    capture.stop();

    expect(await capture.result).toEqual({
      videoOriginMs: firstFrameMs,
      videoDurationMs: 4000,
      wasInterrupted: false,
    });
  },
);

it("moves the persistent recorder's file to the output path", async () => {
  const { capture } = await recordFor(4000);

  capture.stop();
  await capture.result;

  expect(moveFile).toHaveBeenCalledWith(
    '/tmp/recording.mp4',
    '/Library/Application Support/Lipcue/take.mp4',
  );
});

it('stops the recorder once for two stop calls', async () => {
  const { capture, recorder } = await recordFor(4000);

  capture.stop();
  capture.stop();

  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
});

it.each([
  ['the recorder finishes unasked', ({ recorder }) => recorder.finish()],
  ['the recorder fails', ({ recorder }) => recorder.fail(new Error('Full'))],
  ['the camera stops', ({ controller }) => controller.abort()],
  [
    'the app becomes inactive',
    () => AppState.addEventListener.mock.lastCall[1]('inactive'),
  ],
])('keeps the recorded 4 s when %s', async (_cause, interrupt) => {
  const started = await recordFor(4000);

  interrupt(started);

  expect(await started.capture.result).toMatchObject({
    videoDurationMs: 4000,
    wasInterrupted: true,
  });
});

it("deletes an unplayable file and rejects with the recorder's error", async () => {
  const { capture, recorder } = await recordFor(4000);
  mediaEngine.probeMedia.mockRejectedValue(new Error('Unreadable'));

  recorder.fail(new Error('Encoder failed'));

  await expect(capture.result).rejects.toThrow('Encoder failed');
  expect(unlink).toHaveBeenCalledWith(
    '/Library/Application Support/Lipcue/take.mp4',
  );
});
