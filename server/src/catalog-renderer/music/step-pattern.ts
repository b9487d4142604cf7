const STEPS_PER_BEAT = 4;
export const STEPS_PER_BAR = 16;

export interface PatternNote {
  symbol: string;
  stepIndex: number;
  stepCount: number;
}

export interface Grid {
  /** Beats per minute. */
  tempo: number;
  /** The delay of every second step, as a fraction of a step. */
  swing: number;
}

/**
 * A pattern has one character per sixteenth note: `.` rests, `-` holds the
 * previous note, whitespace is ignored, and any other symbol starts a note.
 */
export function parsePattern(pattern: string): PatternNote[] {
  return [...removeWhitespace(pattern).matchAll(/([^.-])-*/g)].map(match => ({
    symbol: match[1]!,
    stepIndex: match.index,
    stepCount: match[0].length,
  }));
}

export function countSteps(pattern: string): number {
  return removeWhitespace(pattern).length;
}

/** Returns the notes that start in a bar when `pattern`, of whole bars, loops. Step indices count from the bar's start. */
export function getBarNotes(pattern: string, barIndex: number): PatternNote[] {
  const firstStepIndex = (barIndex * STEPS_PER_BAR) % countSteps(pattern);
  return parsePattern(pattern)
    .map(note => ({ ...note, stepIndex: note.stepIndex - firstStepIndex }))
    .filter(note => note.stepIndex >= 0 && note.stepIndex < STEPS_PER_BAR);
}

export function getStepMs({ tempo, swing }: Grid, stepIndex: number): number {
  const swungIndex = stepIndex + (stepIndex % 2 === 1 ? swing : 0);
  return (swungIndex * 60_000) / tempo / STEPS_PER_BEAT;
}

function removeWhitespace(pattern: string): string {
  return pattern.replace(/\s/g, '');
}
