import type { Cue } from '../../api/types';
import { layoutLine, type LineRow } from './layout-line';
import type { SegmentedCue, Word } from './segment-cue';
import { getBadgeIndent, type TextMetrics } from './text-metrics';
import { wrapWords } from './wrap-words';

const ARRIVAL_LEAD_MS = 500;
const MIN_COUNTED_GAP_MS = 1500;
const MAX_COUNTDOWN_MS = 3000;
/** A cue with more lines scrolls line by line. */
export const MAX_BLOCK_LINE_COUNT = 2;

/** Three dots that count down from `startMs` to the next word at `endMs`. */
export interface CountdownRow {
  type: 'countdown';
  startMs: number;
  endMs: number;
  speaker: Cue['speaker'];
  isRightToLeft: boolean;
}

export type Row = LineRow | CountdownRow;

/** Rows that are active together, from `arrivalMs` until the next block arrives. */
export interface Block {
  arrivalMs: number;
  rows: Row[];
}

/** Splits `words` at each gap that gets a countdown. */
function splitAtGaps(words: Word[]): Word[][] {
  const phrases: Word[][] = [];
  let previousEndMs = -Infinity;
  for (const word of words) {
    if (word[0].startMs - previousEndMs >= MIN_COUNTED_GAP_MS) {
      phrases.push([]);
    }
    phrases[phrases.length - 1].push(word);
    previousEndMs = word[word.length - 1].endMs;
  }
  return phrases;
}

/** Returns the lines of `cue`, in the groups that become active together. */
function layoutCue(
  cue: SegmentedCue,
  metrics: TextMetrics,
  isScrolling: boolean,
): LineRow[][] {
  const firstIndent = cue.speaker ? getBadgeIndent(metrics.fontSize) : 0;
  // Start-aligned lines all begin after the badge; centered ones need no indent.
  const laterIndent = isScrolling ? 0 : firstIndent;
  return splitAtGaps(cue.words).flatMap(words => {
    const lines = wrapWords(words, firstIndent - laterIndent, {
      ...metrics,
      maxWidth: metrics.maxWidth - laterIndent,
    }).map((segments, index) =>
      layoutLine(
        segments,
        cue,
        {
          indent: index === 0 ? firstIndent : laterIndent,
          hasBadge: index === 0 && cue.speaker !== null,
        },
        metrics,
      ),
    );
    return isScrolling && lines.length > MAX_BLOCK_LINE_COUNT
      ? lines.map(line => [line])
      : [lines];
  });
}

function createCountdown(nextLine: LineRow, gapStartMs: number): CountdownRow {
  return {
    type: 'countdown',
    startMs: Math.max(gapStartMs, nextLine.startMs - MAX_COUNTDOWN_MS),
    endMs: nextLine.startMs,
    speaker: nextLine.speaker,
    isRightToLeft: nextLine.isRightToLeft,
  };
}

/** Returns the blocks in order of arrival. Only a scrolling timeline has countdowns. */
export function createTimeline(
  cues: SegmentedCue[],
  metrics: TextMetrics,
  isScrolling: boolean,
): Block[] {
  const blocks: Block[] = [];
  let previousEndMs = 0;
  for (const lines of cues.flatMap(cue =>
    layoutCue(cue, metrics, isScrolling),
  )) {
    const { startMs } = lines[0];
    const isFirst = blocks.length === 0;
    if (
      isScrolling &&
      (isFirst || startMs - previousEndMs >= MIN_COUNTED_GAP_MS)
    ) {
      const countdown = createCountdown(lines[0], previousEndMs);
      blocks.push({ arrivalMs: previousEndMs, rows: [countdown] });
    }
    // The first line is on the reading line from the start, below its countdown.
    const arrivalMs = isFirst
      ? 0
      : Math.max(previousEndMs, startMs - ARRIVAL_LEAD_MS);
    blocks.push({ arrivalMs, rows: lines });
    previousEndMs = Math.max(previousEndMs, lines[lines.length - 1].endMs);
  }
  return blocks;
}

export function getActiveBlockIndex(
  arrivalTimesMs: number[],
  positionMs: number,
): number {
  'worklet';
  let index = 0;
  while (arrivalTimesMs[index + 1] <= positionMs) {
    index += 1;
  }
  return index;
}
