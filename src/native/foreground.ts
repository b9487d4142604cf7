import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/subscription';

/** iOS's `inactive` state, as under a permission prompt, counts as the foreground. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToForeground(
  listener: (isForeground: boolean) => void,
): Unsubscribe {
  let wasForeground = isInForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (isInForeground() !== wasForeground) {
      wasForeground = !wasForeground;
      listener(wasForeground);
    }
  });
  return () => subscription.remove();
}
