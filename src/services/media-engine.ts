import type { ColorMatrix } from './color-matrix';

export interface MediaInfo {
  durationMs: number;
  hasAudio: boolean;
  hasVideo: boolean;
  /** Upright size in pixels; 0 without a video track. */
  width: number;
  height: number;
}

/** Produces silent, upright SDR H.264 with the input's aspect ratio and no location tag. */
export interface RenderPlan {
  inputPath: string;
  outputPath: string;
  /** Input time of the first output frame. */
  trimStartMs: number;
  /** Output duration; the input range read is `durationMs * speed` long. */
  durationMs: number;
  speed: number;
  colorMatrix: ColorMatrix;
  maxShortSide: number;
  maxFrameRate: number;
}

/** Copies the video track and adds one AAC track, cut to the video's duration. */
export interface MuxPlan {
  videoPath: string;
  audioPath: string;
  outputPath: string;
  /** Output time of audio position 0; a negative value drops the audio's start. */
  offsetMs: number;
}

/** Produces an upright JPEG of the frame at `timeMs`. */
export interface ThumbnailPlan {
  videoPath: string;
  outputPath: string;
  timeMs: number;
  maxShortSide: number;
}

export interface WaveformPlan {
  inputPath: string;
  peakIntervalMs: number;
}

export interface DecodedWaveform {
  /** The duration of the decoded audio; `probeMedia` may only estimate it. */
  durationMs: number;
  /** The highest amplitude, from 0 to 1, in each `peakIntervalMs`. */
  peaks: number[];
}

/** Produces an M4A file with one AAC track: a range of the input's audio. */
export interface TrimPlan {
  inputPath: string;
  outputPath: string;
  startMs: number;
  durationMs: number;
}

export interface MediaJobOptions {
  /** Aborting rejects the job with the code `cancelled`. */
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export const MEDIA_ERROR_CODES = [
  'unreadable',
  'unsupported_codec',
  'disk_full',
  'cancelled',
  'failed',
] as const;

export type MediaErrorCode = (typeof MEDIA_ERROR_CODES)[number];

export class MediaError extends Error {
  readonly code: MediaErrorCode;

  constructor(code: MediaErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/**
 * Executes plans. The output's directory must exist. A method rejects with a
 * `MediaError`, and then leaves no output file.
 */
export interface MediaEngine {
  probeMedia(path: string): Promise<MediaInfo>;
  renderVideo(plan: RenderPlan, options?: MediaJobOptions): Promise<void>;
  muxAudio(plan: MuxPlan, options?: MediaJobOptions): Promise<void>;
  createThumbnail(plan: ThumbnailPlan): Promise<void>;
  extractWaveformPeaks(
    plan: WaveformPlan,
    options?: MediaJobOptions,
  ): Promise<DecodedWaveform>;
  trimAudio(plan: TrimPlan, options?: MediaJobOptions): Promise<void>;
}
