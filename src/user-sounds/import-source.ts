import type { PickedFile } from '../services/file-picker';
import {
  MediaError,
  type DecodedWaveform,
  type MediaEngine,
  type MediaJobOptions,
} from '../services/media-engine';
import type { ImportWindow } from './import-window';

export const MAX_FILE_MINUTES = 10;

/** An encoder's padding makes a 10:00 recording slightly longer than that. */
const MAX_FILE_DURATION_MS = MAX_FILE_MINUTES * 60_000 + 499;
const PEAK_INTERVAL_MS = 50;
const WAVEFORM_PEAK_COUNT = 64;

/** A picked file whose audio has been decoded once. */
export type ImportSource = PickedFile & DecodedWaveform;

export class ImportError extends Error {
  readonly code: 'no_audio' | 'too_long';

  constructor(code: ImportError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

function checkDuration(durationMs: number): void {
  if (durationMs > MAX_FILE_DURATION_MS) {
    throw new ImportError(
      'too_long',
      `durationMs ${durationMs} exceeds ${MAX_FILE_DURATION_MS}.`,
    );
  }
}

/** Rejects with an `ImportError` or a `MediaError`. */
export async function loadImportSource(
  mediaEngine: MediaEngine,
  file: PickedFile,
  options: MediaJobOptions,
): Promise<ImportSource> {
  const info = await mediaEngine.probeMedia(file.path);
  if (!info.hasAudio) {
    throw new ImportError('no_audio', `${file.path} has no audio track.`);
  }
  checkDuration(info.durationMs);

  const waveform = await mediaEngine.extractWaveformPeaks(
    { inputPath: file.path, peakIntervalMs: PEAK_INTERVAL_MS },
    options,
  );
  if (waveform.peaks.length === 0) {
    throw new MediaError('unreadable', `${file.path} decodes to no samples.`);
  }
  checkDuration(waveform.durationMs);
  return { ...file, ...waveform };
}

/** Returns the file's name without its extension, or '' when it has none. */
export function getDefaultName({ name }: PickedFile): string {
  return (name ?? '')
    .replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .trim();
}

/**
 * Returns a range's waveform, scaled so that its highest value is 1. Each value is a
 * mean, because nearly every second of a mastered song reaches full scale.
 */
export function getWaveformPeaks(
  { peaks }: DecodedWaveform,
  { startMs, durationMs }: ImportWindow,
): number[] {
  const getPeakIndex = (barIndex: number): number =>
    Math.floor(
      (startMs + (barIndex * durationMs) / WAVEFORM_PEAK_COUNT) /
        PEAK_INTERVAL_MS,
    );
  const means = Array.from({ length: WAVEFORM_PEAK_COUNT }, (_, barIndex) => {
    const startIndex = getPeakIndex(barIndex);
    const peakCount = Math.max(1, getPeakIndex(barIndex + 1) - startIndex);
    const barPeaks = peaks.slice(startIndex, startIndex + peakCount);
    return barPeaks.reduce((sum, peak) => sum + peak, 0) / peakCount;
  });
  const highestMean = Math.max(...means, Number.MIN_VALUE);
  return means.map(mean => Math.round((100 * mean) / highestMean) / 100);
}
