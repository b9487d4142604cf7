import { getCoverTimeMs, THUMBNAIL_SHORT_SIDE } from '../dubs/compose-plan';
import type { Take } from '../dubs/take';
import { MediaError } from '../services/media-engine';
import type { Services } from '../services/services';
import type { DubbableSound } from '../sounds/dubbable-sound';
import { createTemporaryPath } from '../storage/temporary-files';

/** A gallery video that the device can decode. Both files are temporary. */
export interface PickedVideo {
  path: string;
  thumbPath: string;
  durationMs: number;
  /** Width divided by height. */
  aspectRatio: number;
}

/** Rejects with a `MediaError` unless `path` is a video that the device can decode. */
export async function inspectVideo(
  { mediaEngine }: Services,
  path: string,
): Promise<PickedVideo> {
  const { hasVideo, durationMs, width, height } = await mediaEngine.probeMedia(
    path,
  );
  if (!hasVideo || durationMs <= 0) {
    throw new MediaError('unreadable', `"${path}" has no video frames.`);
  }
  // Decoding a frame reveals a missing codec before the user chooses a sound.
  const thumbPath = createTemporaryPath('jpg');
  await mediaEngine.createThumbnail({
    videoPath: path,
    outputPath: thumbPath,
    timeMs: getCoverTimeMs(durationMs),
    maxShortSide: THUMBNAIL_SHORT_SIDE,
  });
  return { path, thumbPath, durationMs, aspectRatio: width / height };
}

/** The sound starts at the first frame, and the clip lasts as long as the shorter of the two. */
export function createGalleryTake(
  video: PickedVideo,
  sound: DubbableSound,
): Omit<Take, 'dubId'> {
  return {
    sound,
    sourceType: 'gallery',
    videoPath: video.path,
    videoDurationMs: video.durationMs,
    aspectRatio: video.aspectRatio,
    speed: 1,
    captureLeadMs: 0,
    lookId: 'none',
  };
}
