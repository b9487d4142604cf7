import {
  MediaError,
  type MediaEngine,
  type MediaInfo,
  type ThumbnailPlan,
} from '../../../src/services/media-engine';
import { isSwitchOn } from '../../switches';
import { writeEntry } from '../blob-store';
import { extractWaveformPeaks } from './extract-peaks';
import { createFrameSink, openInput, openVideoTrack } from './media-input';
import { muxAudio } from './mux-audio';
import { renderVideo } from './render-video';
import { trimAudio } from './trim-audio';

async function probeMedia(path: string): Promise<MediaInfo> {
  const input = await openInput(path);
  const videoTrack = await input.getPrimaryVideoTrack();
  return {
    durationMs: 1000 * (await input.computeDuration()),
    hasAudio: (await input.getPrimaryAudioTrack()) !== null,
    hasVideo: videoTrack !== null,
    width: (await videoTrack?.getDisplayWidth()) ?? 0,
    height: (await videoTrack?.getDisplayHeight()) ?? 0,
  };
}

async function createThumbnail(plan: ThumbnailPlan): Promise<void> {
  const track = await openVideoTrack(plan.videoPath);
  const sink = await createFrameSink(track, plan.maxShortSide);
  const frame = await sink.getCanvas(
    (await track.getFirstTimestamp()) + plan.timeMs / 1000,
  );
  const canvas = frame!.canvas as HTMLCanvasElement;
  const jpeg = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg'),
  );
  await writeEntry(plan.outputPath, jpeg!);
}

/** Runs `job`, and converts whatever it throws to a `MediaError`. */
async function runJob<Result>(
  job: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  try {
    return await job();
  } catch (error) {
    if (signal?.aborted) {
      throw new MediaError('cancelled', 'The job was cancelled.');
    }
    throw error instanceof MediaError
      ? error
      : new MediaError('failed', String(error));
  }
}

async function runComposeJob(
  job: () => Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  if (isSwitchOn('composeFailure')) {
    throw new MediaError('failed', 'The composeFailure switch is on.');
  }
  await runJob(job, signal);
}

export const mediaEngine: MediaEngine = {
  probeMedia: path => runJob(() => probeMedia(path)),
  createThumbnail: plan => runJob(() => createThumbnail(plan)),
  renderVideo: (plan, options) =>
    runComposeJob(() => renderVideo(plan, options), options?.signal),
  muxAudio: (plan, options) =>
    runComposeJob(() => muxAudio(plan, options), options?.signal),
  extractWaveformPeaks: (plan, options) =>
    runJob(() => extractWaveformPeaks(plan, options), options?.signal),
  trimAudio: (plan, options) =>
    runComposeJob(() => trimAudio(plan, options), options?.signal),
};
