import { useEffect, useEffectEvent, useState } from 'react';

/** Longer than the pause of a seek, and than the gap before an end or buffering event. */
const CONFIRMATION_DELAY_MS = 300;

/**
 * Calls `onSystemPause` when the player stays paused although `isExpectedToPlay`.
 * react-native-video has no event for an interruption on iOS, such as a call.
 * Returns the handler of the player's own playback state.
 */
export function useSystemPause(
  isExpectedToPlay: boolean,
  onSystemPause: () => void,
): (isPlaying: boolean) => void {
  const [isUnexpectedlyPaused, setIsUnexpectedlyPaused] = useState(false);
  const notifySystemPause = useEffectEvent(onSystemPause);

  if (isUnexpectedlyPaused && !isExpectedToPlay) {
    setIsUnexpectedlyPaused(false);
  }

  useEffect(() => {
    if (!isUnexpectedlyPaused) {
      return;
    }
    const timer = setTimeout(() => notifySystemPause(), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isUnexpectedlyPaused]);

  return isPlaying => setIsUnexpectedlyPaused(isExpectedToPlay && !isPlaying);
}
