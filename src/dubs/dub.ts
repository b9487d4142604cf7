import * as v from 'valibot';
import { LOOK_IDS, MAX_LOOK_INTENSITY } from '../looks/looks';
import { soundRefSchema, transcriptSchema } from '../sounds/dubbable-sound';
import { getClipDurationMs, type Take } from './take';

export const MAX_OFFSET_MS = 500;
export const OFFSET_STEP_MS = 20;

const DEFAULT_ASPECT_RATIO = 9 / 16;

const lookSchema = v.object({
  lookId: v.picklist(LOOK_IDS),
  lookIntensity: v.number(),
});

const editsSchema = v.object({ ...lookSchema.entries, offsetMs: v.number() });

export const dubSchema = v.object({
  id: v.string(),
  createdAt: v.string(),
  /** `ready` means that `outputPath` is playable, even while it is being rebuilt. */
  status: v.picklist(['composing', 'ready', 'failed']),
  /** The clip's duration. */
  durationMs: v.number(),
  /** The latest edits, which the output may not have yet. */
  ...editsSchema.entries,

  soundRef: soundRefSchema,
  title: v.string(),
  transcript: transcriptSchema,
  waveformPeaks: v.array(v.number()),
  aiMade: v.boolean(),
  audioPath: v.string(),

  sourceType: v.picklist(['camera', 'gallery']),
  videoPath: v.string(),
  speed: v.number(),
  captureLeadMs: v.number(),
  /** Width divided by height. */
  aspectRatio: v.number(),

  /** A frame of the clip without a look. */
  posterPath: v.nullable(v.string()),
  /** The silent, retimed video with its look, which an offset change reuses. */
  render: v.nullable(v.object({ ...lookSchema.entries, path: v.string() })),
  outputPath: v.nullable(v.string()),
  /** The edits that the file at `outputPath` was built with. */
  outputEdits: v.nullable(editsSchema),
  thumbPath: v.nullable(v.string()),
});

export type Dub = v.InferOutput<typeof dubSchema>;
export type DubLook = v.InferOutput<typeof lookSchema>;
export type DubEdits = v.InferOutput<typeof editsSchema>;

/** The new dub still refers to the take's files; `importSources` replaces those paths. */
export function createDub(take: Take, createdAt: string): Dub {
  return {
    id: take.dubId,
    createdAt,
    status: 'composing',
    durationMs: getClipDurationMs(take),
    offsetMs: 0,
    lookId: take.lookId,
    lookIntensity: MAX_LOOK_INTENSITY,
    soundRef: take.sound.ref,
    title: take.sound.title,
    transcript: take.sound.transcript,
    waveformPeaks: take.sound.waveformPeaks,
    aiMade: take.sound.isAi,
    audioPath: take.sound.audioPath,
    sourceType: take.sourceType,
    videoPath: take.videoPath,
    speed: take.speed,
    captureLeadMs: take.captureLeadMs,
    aspectRatio: take.aspectRatio ?? DEFAULT_ASPECT_RATIO,
    posterPath: null,
    render: null,
    outputPath: null,
    outputEdits: null,
    thumbPath: null,
  };
}

export function getEdits({
  offsetMs,
  lookId,
  lookIntensity,
}: DubEdits): DubEdits {
  return { offsetMs, lookId, lookIntensity };
}

export function hasSameLook(look: DubLook, other: DubLook | null): boolean {
  return (
    look.lookId === other?.lookId &&
    (look.lookId === 'none' || look.lookIntensity === other.lookIntensity)
  );
}

export function hasSameEdits(edits: DubEdits, other: DubEdits | null): boolean {
  return edits.offsetMs === other?.offsetMs && hasSameLook(edits, other);
}

/** Returns the output's path when it has the latest edits, and otherwise null. */
export function getCurrentOutputPath(dub: Dub): string | null {
  return hasSameEdits(dub, dub.outputEdits) ? dub.outputPath : null;
}
