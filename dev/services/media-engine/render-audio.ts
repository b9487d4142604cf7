import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioBufferSource } from 'mediabunny';
import { MediaError } from '../../../src/services/media-engine';
import { readBlob } from '../blob-store';

const SAMPLE_RATE = 48_000;

// Chromium on Linux has no AAC encoder; this one has the same delay in every browser.
registerAacEncoder();

// An import cuts one file many times, and a browser can only decode it whole.
let lastDecoded: { blob: Blob; audio: AudioBuffer } | null = null;

export function createAacSource(): AudioBufferSource {
  return new AudioBufferSource({ codec: 'aac', bitrate: 128_000 });
}

export async function decodeAudio(path: string): Promise<AudioBuffer> {
  try {
    const blob = readBlob(path);
    if (lastDecoded?.blob !== blob) {
      const context = new OfflineAudioContext(2, 1, SAMPLE_RATE);
      const audio = await context.decodeAudioData(await blob.arrayBuffer());
      lastDecoded = { blob, audio };
    }
    return lastDecoded.audio;
  } catch (error) {
    throw new MediaError('unreadable', `Cannot decode "${path}": ${error}`);
  }
}

/** Returns `duration` seconds of audio in which the file at `path` starts at `offset` seconds. */
export async function renderAudio(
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
  source.buffer = await decodeAudio(path);
  source.connect(context.destination);
  source.start(Math.max(0, offset), Math.max(0, -offset));
  return context.startRendering();
}
