import type {
  MediaJobOptions,
  TrimPlan,
} from '../../../src/services/media-engine';
import { writeMp4 } from './mp4-output';
import { createAacSource, renderAudio } from './render-audio';

export async function trimAudio(
  plan: TrimPlan,
  { signal, onProgress }: MediaJobOptions = {},
): Promise<void> {
  const audio = await renderAudio(
    plan.inputPath,
    -plan.startMs / 1000,
    plan.durationMs / 1000,
  );
  await writeMp4(plan.outputPath, signal, async output => {
    const audioSource = createAacSource();
    output.addAudioTrack(audioSource);
    await output.start();
    await audioSource.add(audio);
  });
  onProgress?.(1);
}
