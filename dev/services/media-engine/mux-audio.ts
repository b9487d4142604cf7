import { EncodedPacketSink, EncodedVideoPacketSource } from 'mediabunny';
import type {
  MediaJobOptions,
  MuxPlan,
} from '../../../src/services/media-engine';
import { openVideoTrack } from './media-input';
import { writeMp4 } from './mp4-output';
import { createAacSource, renderAudio } from './render-audio';

export async function muxAudio(
  plan: MuxPlan,
  { signal, onProgress }: MediaJobOptions = {},
): Promise<void> {
  const track = await openVideoTrack(plan.videoPath);
  const decoderConfig = (await track.getDecoderConfig())!;
  const audio = await renderAudio(
    plan.audioPath,
    plan.offsetMs / 1000,
    await track.computeDuration(),
  );

  await writeMp4(plan.outputPath, signal, async output => {
    const videoSource = new EncodedVideoPacketSource('avc');
    const audioSource = createAacSource();
    output.addVideoTrack(videoSource);
    output.addAudioTrack(audioSource);
    await output.start();
    for await (const packet of new EncodedPacketSink(track).packets()) {
      await videoSource.add(packet, { decoderConfig });
    }
    await audioSource.add(audio);
  });
  onProgress?.(1);
}
