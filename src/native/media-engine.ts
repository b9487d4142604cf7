import { createMediaEngine, parseMediaErrorCode } from 'lipcue-native';
import { v4 as createUuid } from 'uuid';
import {
  MEDIA_ERROR_CODES,
  MediaError,
  type MediaEngine,
  type MediaJobOptions,
} from '../services/media-engine';
import { resolvePath } from './paths';

const nativeEngine = createMediaEngine();

function throwMediaError({ message }: Error): never {
  const nativeCode = parseMediaErrorCode(message);
  const code = MEDIA_ERROR_CODES.find(candidate => candidate === nativeCode);
  throw new MediaError(code ?? 'failed', message);
}

async function runJob<Result>(
  startJob: (
    jobId: string,
    onProgress: (fraction: number) => void,
  ) => Promise<Result>,
  { signal, onProgress }: MediaJobOptions = {},
): Promise<Result> {
  if (signal?.aborted) {
    throw new MediaError('cancelled', 'The job was aborted before its start.');
  }
  const jobId = createUuid();
  const cancelJob = (): void => nativeEngine.cancelJob(jobId);
  signal?.addEventListener('abort', cancelJob);
  try {
    return await startJob(jobId, fraction => onProgress?.(fraction));
  } catch (error) {
    return throwMediaError(error as Error);
  } finally {
    signal?.removeEventListener('abort', cancelJob);
  }
}

export const mediaEngine: MediaEngine = {
  probeMedia: path =>
    nativeEngine.probeMedia(resolvePath(path)).catch(throwMediaError),

  renderVideo(plan, options) {
    const nativePlan = {
      ...plan,
      inputPath: resolvePath(plan.inputPath),
      outputPath: resolvePath(plan.outputPath),
      colorMatrix: [...plan.colorMatrix],
    };
    return runJob(
      (jobId, onProgress) =>
        nativeEngine.renderVideo(jobId, nativePlan, onProgress),
      options,
    );
  },

  muxAudio(plan, options) {
    const nativePlan = {
      ...plan,
      videoPath: resolvePath(plan.videoPath),
      audioPath: resolvePath(plan.audioPath),
      outputPath: resolvePath(plan.outputPath),
    };
    return runJob(
      (jobId, onProgress) =>
        nativeEngine.muxAudio(jobId, nativePlan, onProgress),
      options,
    );
  },

  extractWaveformPeaks(plan, options) {
    const nativePlan = { ...plan, inputPath: resolvePath(plan.inputPath) };
    return runJob(
      (jobId, onProgress) =>
        nativeEngine.extractWaveformPeaks(jobId, nativePlan, onProgress),
      options,
    );
  },

  trimAudio(plan, options) {
    const nativePlan = {
      ...plan,
      inputPath: resolvePath(plan.inputPath),
      outputPath: resolvePath(plan.outputPath),
    };
    return runJob(
      (jobId, onProgress) =>
        nativeEngine.trimAudio(jobId, nativePlan, onProgress),
      options,
    );
  },

  createThumbnail: plan =>
    nativeEngine
      .createThumbnail({
        ...plan,
        videoPath: resolvePath(plan.videoPath),
        outputPath: resolvePath(plan.outputPath),
      })
      .catch(throwMediaError),
};
