import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioBufferSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
} from 'mediabunny';
import {
  MediaError,
  type MediaJobOptions,
  type MuxPlan,
} from '../../../src/services/media-engine';
import { readBlob } from '../blob-store';
import { openVideoTrack } from './media-input';
import { writeMp4 } from './mp4-output';

const SAMPLE_RATE = 48_000;

// Chromium on Linux has no AAC encoder; this one has the same delay in every browser.
registerAacEncoder();

/** Returns `duration` seconds of audio in which the file at `path` starts at `offset` seconds. */
async function renderAudio(
  path: string,
  offset: number,
  duration: number,
): Promise<AudioBuffer> {
  const context = new OfflineAudioContext(
    2,
    Math.round(duration * SAMPLE_RATE),
    SAMPLE_RATE,
  );
  const source = context.createBufferSource();
  try {
    source.buffer = await context.decodeAudioData(
      await readBlob(path).arrayBuffer(),
    );
  } catch (error) {
    throw new MediaError('unreadable', `Cannot decode "${path}": ${error}`);
  }
  source.connect(context.destination);
  source.start(Math.max(0, offset), Math.max(0, -offset));
  return context.startRendering();
}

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
    const audioSource = new AudioBufferSource({
      codec: 'aac',
      bitrate: 128_000,
    });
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
