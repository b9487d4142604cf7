import type { OnVideoErrorData } from 'react-native-video';

export function createPlaybackError(
  path: string,
  { error }: OnVideoErrorData,
): Error {
  const reason = error.errorString ?? error.localizedDescription ?? error.error;
  return new Error(`Playback of "${path}" failed: ${reason}`);
}
