import type { Segment } from './segment-cue';

export interface TextMetrics {
  fontSize: number;
  /** The width available to a line. */
  maxWidth: number;
  getTextWidth(text: string): number;
}

/** Sizes as multiples of the font size. */
export const SPACE_WIDTH_RATIO = 0.24;
export const BADGE_SIZE_RATIO = 0.74;
export const BADGE_GAP_RATIO = 0.28;
/** The margin for glyphs and marks that reach outside their text's box. */
export const BLEED_RATIO = 0.2;

export function getSegmentsWidth(
  segments: Segment[],
  { fontSize, getTextWidth }: TextMetrics,
): number {
  return segments.reduce(
    (width, { isSpace, text }) =>
      width + (isSpace ? fontSize * SPACE_WIDTH_RATIO : getTextWidth(text)),
    0,
  );
}

export function getBadgeIndent(fontSize: number): number {
  return fontSize * (BADGE_SIZE_RATIO + BADGE_GAP_RATIO);
}

export function trimSpaces(segments: Segment[]): Segment[] {
  const spaceFlags = segments.map(segment => segment.isSpace);
  return segments.slice(
    spaceFlags.indexOf(false),
    spaceFlags.lastIndexOf(false) + 1,
  );
}
