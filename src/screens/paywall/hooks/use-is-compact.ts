import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 800;

/** Whether the window is too short for Paywall's regular spacing. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
