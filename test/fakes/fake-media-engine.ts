import {
  MediaError,
  type MediaJobOptions,
  type MuxPlan,
  type RenderPlan,
  type ThumbnailPlan,
  type TrimPlan,
  type WaveformPlan,
} from '../../src/services/media-engine';
import type { FakeFiles } from './fake-files';

export const RENDER_DURATION_MS = 1000;
export const MUX_DURATION_MS = 300;
export const AUDIO_JOB_DURATION_MS = 200;

/** What the fake writes in place of a clip: the inputs and plans that produced it. */
export interface FakeClip {
  video: RenderPlan & { source: string };
  audioTracks: { source: string; offsetMs: number }[];
}

function delay(durationMs: number, signal?: AbortSignal) {
  return new Promise<void>((resolve, reject) => {
    setTimeout(resolve, durationMs);
    signal?.addEventListener('abort', () =>
      reject(new MediaError('cancelled', 'The job was cancelled.')),
    );
  });
}

async function simulateJob(durationMs: number, options?: MediaJobOptions) {
  await delay(durationMs / 2, options?.signal);
  options?.onProgress?.(0.5);
  await delay(durationMs / 2, options?.signal);
}

/** Rendering and muxing take time on the fake clock, and report progress halfway. */
export function createFakeMediaEngine(files: FakeFiles) {
  const readClip = (path: string): FakeClip => JSON.parse(files.readFile(path));
  const writeClip = (path: string, clip: FakeClip) =>
    files.createFile(path, JSON.stringify(clip));

  return {
    readClip,
    probeMedia: jest.fn(async (path: string) => {
      files.readFile(path);
      return {
        durationMs: 6000,
        hasAudio: false,
        hasVideo: true,
        width: 720,
        height: 1280,
      };
    }),
    renderVideo: jest.fn(
      async (plan: RenderPlan, options?: MediaJobOptions) => {
        await simulateJob(RENDER_DURATION_MS, options);
        writeClip(plan.outputPath, {
          video: { ...plan, source: files.readFile(plan.inputPath) },
          audioTracks: [],
        });
      },
    ),
    muxAudio: jest.fn(async (plan: MuxPlan, options?: MediaJobOptions) => {
      await simulateJob(MUX_DURATION_MS, options);
      writeClip(plan.outputPath, {
        video: readClip(plan.videoPath).video,
        audioTracks: [
          { source: files.readFile(plan.audioPath), offsetMs: plan.offsetMs },
        ],
      });
    }),
    extractWaveformPeaks: jest.fn(
      async (plan: WaveformPlan, options?: MediaJobOptions) => {
        files.readFile(plan.inputPath);
        await simulateJob(AUDIO_JOB_DURATION_MS, options);
        return { durationMs: 6000, peaks: [0.5] };
      },
    ),
    trimAudio: jest.fn(async (plan: TrimPlan, options?: MediaJobOptions) => {
      await simulateJob(AUDIO_JOB_DURATION_MS, options);
      const { inputPath, outputPath, startMs, durationMs } = plan;
      files.createFile(
        outputPath,
        `${files.readFile(inputPath)} from ${startMs} ms for ${durationMs} ms`,
      );
    }),
    createThumbnail: jest.fn(async (plan: ThumbnailPlan) => {
      files.readFile(plan.videoPath);
      files.createFile(plan.outputPath, `frame at ${plan.timeMs} ms`);
    }),
  };
}
