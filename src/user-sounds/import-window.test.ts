import { getWaveformPeaks } from './import-source';
import { formatPreciseTime } from './import-window';

it.each([
  [45_000, 'en', '0:45'],
  [59_900, 'en', '0:59.9'],
  [300_100, 'de', '5:00,1'],
])('formats %d ms in %s as %s', (timeMs, language, expected) => {
  expect(formatPreciseTime(timeMs, language)).toBe(expected);
});

it('scales the waveform of a window to its own loudest part', () => {
  const peaks = [1, 0.1, 0.4].flatMap(peak => new Array(320).fill(peak));

  const windowPeaks = getWaveformPeaks(
    { durationMs: 48_000, peaks },
    { startMs: 16_000, durationMs: 32_000 },
  );

  expect(windowPeaks).toEqual([
    ...new Array(32).fill(0.25),
    ...new Array(32).fill(1),
  ]);
});

it('draws silence as zeros', () => {
  const windowPeaks = getWaveformPeaks(
    { durationMs: 100, peaks: [0, 0] },
    { startMs: 0, durationMs: 100 },
  );

  expect(windowPeaks).toEqual(new Array(64).fill(0));
});
