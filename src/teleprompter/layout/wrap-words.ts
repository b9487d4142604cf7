import type { Segment, Word } from './segment-cue';
import { getSegmentsWidth, trimSpaces, type TextMetrics } from './text-metrics';

const BALANCE_TOLERANCE = 4;

function wrapGreedily(
  words: Word[],
  indent: number,
  metrics: TextMetrics,
): Segment[][] {
  const lines: Segment[][] = [];
  let lineWidth = indent;
  for (const word of words) {
    const lastLine = lines.at(-1);
    const inkWidth = getSegmentsWidth(trimSpaces(word), metrics);
    if (lastLine && lineWidth + inkWidth <= metrics.maxWidth) {
      lastLine.push(...word);
    } else {
      lineWidth = lastLine ? 0 : indent;
      lines.push([...word]);
    }
    lineWidth += getSegmentsWidth(word, metrics);
  }
  return lines.map(trimSpaces);
}

/**
 * Wraps `words` into the fewest lines, of similar widths, so that no word is left
 * alone on the last one. `indent` is reserved on the first line.
 */
export function wrapWords(
  words: Word[],
  indent: number,
  metrics: TextMetrics,
): Segment[][] {
  let lines = wrapGreedily(words, indent, metrics);
  let lowerWidth = 0;
  let upperWidth = metrics.maxWidth;
  while (upperWidth - lowerWidth > BALANCE_TOLERANCE) {
    const maxWidth = (lowerWidth + upperWidth) / 2;
    const narrowerLines = wrapGreedily(words, indent, { ...metrics, maxWidth });
    if (narrowerLines.length === lines.length) {
      lines = narrowerLines;
      upperWidth = maxWidth;
    } else {
      lowerWidth = maxWidth;
    }
  }
  return lines;
}
