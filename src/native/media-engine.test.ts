import { createMediaEngine } from 'lipcue-native';
import { mediaEngine } from './media-engine';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native/mock-react-native-fs'),
);
jest.mock('lipcue-native', () => {
  const engine = {
    probeMedia: jest.fn(),
    muxAudio: jest.fn(),
    cancelJob: jest.fn(),
  };
  return {
    ...jest.requireActual('../../modules/lipcue-native/src/media-error-code'),
    createMediaEngine: () => engine,
  };
});

const nativeEngine = createMediaEngine();
const plan = {
  videoPath: 'video.mp4',
  audioPath: 'audio.m4a',
  outputPath: 'clip.mp4',
  offsetMs: -200,
};

afterEach(() => jest.clearAllMocks());

it('passes a plan with absolute paths', async () => {
  await mediaEngine.muxAudio(plan);

  expect(nativeEngine.muxAudio.mock.lastCall[1]).toEqual({
    videoPath: '/Library/Application Support/Lipcue/video.mp4',
    audioPath: '/Library/Application Support/Lipcue/audio.m4a',
    outputPath: '/Library/Application Support/Lipcue/clip.mp4',
    offsetMs: -200,
  });
});

it.each([
  ['MediaError(unsupported_codec): no decoder', 'unsupported_codec'],
  ['java.lang.OutOfMemoryError', 'failed'],
])('rejects the native error "%s" with the code %s', async (message, code) => {
  nativeEngine.probeMedia.mockRejectedValueOnce(new Error(message));

  await expect(mediaEngine.probeMedia('a.mp4')).rejects.toMatchObject({ code });
});

it('cancels the native job on abort', async () => {
  const controller = new AbortController();
  const job = mediaEngine.muxAudio(plan, { signal: controller.signal });

  controller.abort();
  await job;

  const [jobId] = nativeEngine.muxAudio.mock.lastCall;
  expect(nativeEngine.cancelJob).toHaveBeenCalledWith(jobId);
});

it('starts no job for an aborted signal', async () => {
  const job = mediaEngine.muxAudio(plan, { signal: AbortSignal.abort() });

  await expect(job).rejects.toMatchObject({ code: 'cancelled' });
  expect(nativeEngine.muxAudio).not.toHaveBeenCalled();
});
