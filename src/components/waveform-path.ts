export const BAR_WIDTH = 3;
const MIN_BAR_SPACING = 7;

/** Returns the highest peak of each of `barCount` equal parts of `peaks`. */
export function resamplePeaks(peaks: number[], barCount: number): number[] {
  const peaksPerBar = peaks.length / barCount;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * peaksPerBar);
    const endIndex = Math.floor((barIndex + 1) * peaksPerBar);
    return Math.max(
      0,
      ...peaks.slice(startIndex, Math.max(endIndex, startIndex + 1)),
    );
  });
}

/** Returns an SVG path of vertical bars, for a round-capped stroke of `BAR_WIDTH`. */
export function createWaveformPath(
  peaks: number[],
  width: number,
  height: number,
): string {
  const barCount = Math.max(2, Math.floor(width / MIN_BAR_SPACING));
  const barSpacing = (width - BAR_WIDTH) / (barCount - 1);
  return resamplePeaks(peaks, barCount)
    .map((peak, barIndex) => {
      const length = Math.max(1, peak * (height - BAR_WIDTH));
      const x = BAR_WIDTH / 2 + barIndex * barSpacing;
      return `M${x} ${(height - length) / 2}v${length}`;
    })
    .join('');
}
