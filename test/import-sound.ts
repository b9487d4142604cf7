import { screen } from '@testing-library/react-native';
import type { MediaInfo } from '../src/services/media-engine';
import type { FakeServices } from './fakes/fake-services';
import { advanceTime, press } from './launch-app';
import { launchToMySounds } from './launch-my-sounds';

/** Longer than the debounce, a fake audio job and a sheet's animation. */
export const waitForImportJobs = () => advanceTime(700);

export const getWindowText = () =>
  screen.getByRole('slider', { name: 'Part to keep' }).props['aria-valuetext'];

/** Describes the next file: what its container says, and how long it decodes to. */
export function describeNextFile(
  { mediaEngine }: FakeServices,
  info: Partial<MediaInfo> & { durationMs: number },
  decodedDurationMs = info.durationMs,
) {
  mediaEngine.probeMedia.mockResolvedValueOnce({
    hasAudio: true,
    hasVideo: false,
    width: 0,
    height: 0,
    ...info,
  });
  mediaEngine.extractWaveformPeaks.mockResolvedValueOnce({
    durationMs: decodedDurationMs,
    peaks: new Array(Math.ceil(decodedDurationMs / 50)).fill(0.5),
  });
}

export async function launchToImport() {
  const services = await launchToMySounds();
  await press('Import');
  return services;
}

export async function launchToImportEditor(durationMs = 120_000) {
  const services = await launchToImport();
  describeNextFile(services, { durationMs });
  await press('Choose a file');
  return services;
}

export async function saveImport() {
  await press('Save to My sounds');
  await waitForImportJobs();
}
