import type { Sound } from '../api/types';

export const AUDIO_CACHE_DIRECTORY = 'audio-cache';

export function getAudioCachePath({
  id,
  version,
}: Pick<Sound, 'id' | 'version'>): string {
  return `${AUDIO_CACHE_DIRECTORY}/${id}.${version}.m4a`;
}
