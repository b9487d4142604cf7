import type { Cue } from '../../api/types';
import {
  isRightToLeftLevel,
  sortVisually,
  type Segment,
  type SegmentedCue,
} from './segment-cue';
import {
  BADGE_SIZE_RATIO,
  BLEED_RATIO,
  getSegmentsWidth,
  trimSpaces,
  type TextMetrics,
} from './text-metrics';

/**
 * A box whose `centerX` is relative to the center of its parent, rightward. A center
 * and a transform are the same in both layout directions, where `left` is mirrored.
 */
export interface Box {
  centerX: number;
  width: number;
}

/** Adjacent text with one direction, over which the fill makes a single sweep. */
export interface TextRun extends Box {
  isRightToLeft: boolean;
  texts: (Box & { text: string })[];
  /** At each of `fillTimesMs`, the fill has the corresponding width. */
  fillTimesMs: number[];
  fillWidths: number[];
}

export interface LineRow {
  type: 'line';
  startMs: number;
  endMs: number;
  speaker: Cue['speaker'];
  isRightToLeft: boolean;
  width: number;
  badge: Box | null;
  runs: TextRun[];
}

interface LineStart {
  /** The width reserved before the text, which holds the badge if there is one. */
  indent: number;
  hasBadge: boolean;
}

/** Returns boxes of `widths`, side by side from the left and centered as a whole. */
function arrangeBoxes(widths: number[]): Box[] {
  let left = -widths.reduce((sum, width) => sum + width, 0) / 2;
  return widths.map(width => {
    left += width;
    return { centerX: left - width / 2, width };
  });
}

function groupByLevel(segments: Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of segments) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.[0].level === segment.level) {
      lastGroup.push(segment);
    } else {
      groups.push([segment]);
    }
  }
  return groups;
}

function layoutRun(
  segments: Segment[],
  { centerX, width }: Box,
  metrics: TextMetrics,
): TextRun {
  const isRightToLeft = isRightToLeftLevel(segments[0].level);
  const bleed = metrics.fontSize * BLEED_RATIO;
  const outerWidth = width + 2 * bleed;
  const spokenBoxes = arrangeBoxes(
    segments.map(segment => getSegmentsWidth([segment], metrics)),
  )
    .map((box, index) => ({ ...box, ...segments[index] }))
    .filter(({ isSpace }) => !isSpace);
  // Between two words the fill rests in the middle of the space.
  const fillEdges = spokenBoxes.slice(1).map((box, index) => {
    const previousBox = spokenBoxes[index];
    const gapStart = previousBox.centerX + previousBox.width / 2;
    const gapEnd = box.centerX - box.width / 2;
    return (outerWidth + gapStart + gapEnd) / 2;
  });
  return {
    centerX,
    width: outerWidth,
    isRightToLeft,
    texts: spokenBoxes.map(box => ({
      text: box.text,
      centerX: isRightToLeft ? -box.centerX : box.centerX,
      width: box.width + 2 * bleed,
    })),
    fillTimesMs: spokenBoxes.flatMap(box => [box.startMs, box.endMs]),
    fillWidths: [0, ...fillEdges.flatMap(edge => [edge, edge]), outerWidth],
  };
}

/** Positions the segments of one wrapped line of `cue`, given in reading order. */
export function layoutLine(
  segments: Segment[],
  cue: SegmentedCue,
  { indent, hasBadge }: LineStart,
  metrics: TextMetrics,
): LineRow {
  const groups = sortVisually(
    groupByLevel(segments).map(group => ({ level: group[0].level, group })),
  ).map(({ group }) => group);
  const width = getSegmentsWidth(segments, metrics) + indent;
  const endSign = cue.isRightToLeft ? -1 : 1;
  const badgeSize = metrics.fontSize * BADGE_SIZE_RATIO;
  const runs = arrangeBoxes(
    groups.map(group => getSegmentsWidth(group, metrics)),
  ).flatMap((box, index) => {
    const centerX = box.centerX + (endSign * indent) / 2;
    return trimSpaces(groups[index]).length > 0
      ? layoutRun(groups[index], { ...box, centerX }, metrics)
      : [];
  });
  return {
    type: 'line',
    startMs: segments[0].startMs,
    endMs: segments[segments.length - 1].endMs,
    speaker: cue.speaker,
    isRightToLeft: cue.isRightToLeft,
    width,
    badge: hasBadge
      ? { centerX: (endSign * (badgeSize - width)) / 2, width: badgeSize }
      : null,
    runs,
  };
}
