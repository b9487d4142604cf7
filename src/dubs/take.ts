import { createAction } from '@reduxjs/toolkit';
import type { LookId } from '../looks/looks';
import type { DubbableSound } from '../sounds/dubbable-sound';

/** A finished capture, or a gallery video with its sound. */
export interface Take {
  dubId: string;
  sound: DubbableSound;
  sourceType: 'camera' | 'gallery';
  /** Width divided by height, when it is known before the video is probed. */
  aspectRatio?: number;
  /** The video file, from `createTemporaryPath`; the dub takes ownership of it. */
  videoPath: string;
  speed: number;
  /** The video time at which audio position 0 was heard. */
  captureLeadMs: number;
  videoDurationMs: number;
  lookId: LookId;
  /** The unconfirmed dub that is deleted once this take is stored. */
  replacedDubId?: string;
}

/** Creates the dub synchronously, so Result can open right after the dispatch. */
export const takeRecorded = createAction('dubs/takeRecorded', (take: Take) => ({
  payload: { ...take, createdAt: new Date().toISOString() },
}));

/** Returns the retimed length of the video after the lead, at most the sound's length. */
export function getClipDurationMs({
  sound,
  speed,
  captureLeadMs,
  videoDurationMs,
}: Pick<
  Take,
  'sound' | 'speed' | 'captureLeadMs' | 'videoDurationMs'
>): number {
  const performanceMs = videoDurationMs - Math.max(captureLeadMs, 0);
  return Math.min(
    Math.max(Math.floor(performanceMs / speed), 0),
    sound.durationMs,
  );
}
