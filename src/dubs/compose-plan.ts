import { getLookMatrix } from '../looks/looks';
import type {
  MuxPlan,
  RenderPlan,
  ThumbnailPlan,
} from '../services/media-engine';
import { getCurrentOutputPath, hasSameLook, type Dub } from './dub';

const MAX_SHORT_SIDE = 720;
const MAX_FRAME_RATE = 30;
export const THUMBNAIL_SHORT_SIDE = 360;

export type ComposeStep =
  | { type: 'poster' }
  | { type: 'render' }
  | { type: 'mux'; renderPath: string }
  | { type: 'thumbnail'; clipPath: string };

/** Returns the next step toward files that match the dub's edits; null when they do. */
export function getNextComposeStep(dub: Dub): ComposeStep | null {
  if (!dub.posterPath) {
    return { type: 'poster' };
  }
  const clipPath = getCurrentOutputPath(dub);
  if (clipPath) {
    return dub.thumbPath ? null : { type: 'thumbnail', clipPath };
  }
  return dub.render && hasSameLook(dub, dub.render)
    ? { type: 'mux', renderPath: dub.render.path }
    : { type: 'render' };
}

/** Two thirds in: a video can start black or fade in, and a performance starts late. */
export function getCoverTimeMs(durationMs: number): number {
  return Math.round((2 * durationMs) / 3);
}

function getTrimStartMs(dub: Dub): number {
  return Math.max(dub.captureLeadMs, 0);
}

export function createPosterPlan(dub: Dub, outputPath: string): ThumbnailPlan {
  return {
    videoPath: dub.videoPath,
    outputPath,
    timeMs:
      dub.sourceType === 'gallery'
        ? getCoverTimeMs(dub.durationMs)
        : getTrimStartMs(dub),
    maxShortSide: MAX_SHORT_SIDE,
  };
}

export function createRenderPlan(dub: Dub, outputPath: string): RenderPlan {
  return {
    inputPath: dub.videoPath,
    outputPath,
    trimStartMs: getTrimStartMs(dub),
    durationMs: dub.durationMs,
    speed: dub.speed,
    colorMatrix: getLookMatrix(dub.lookId, dub.lookIntensity),
    maxShortSide: MAX_SHORT_SIDE,
    maxFrameRate: MAX_FRAME_RATE,
  };
}

export function createMuxPlan(
  dub: Dub,
  renderPath: string,
  outputPath: string,
): MuxPlan {
  // A negative lead cannot be trimmed from the video, so it shifts the audio.
  const untrimmedLeadMs = dub.captureLeadMs - getTrimStartMs(dub);
  return {
    videoPath: renderPath,
    audioPath: dub.audioPath,
    outputPath,
    offsetMs: dub.offsetMs + Math.round(untrimmedLeadMs / dub.speed),
  };
}

export function createThumbnailPlan(
  dub: Dub,
  clipPath: string,
  outputPath: string,
): ThumbnailPlan {
  return {
    videoPath: clipPath,
    outputPath,
    timeMs: getCoverTimeMs(dub.durationMs),
    maxShortSide: THUMBNAIL_SHORT_SIDE,
  };
}
