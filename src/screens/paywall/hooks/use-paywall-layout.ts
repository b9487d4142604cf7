import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** Whether the window is too short for Paywall's regular spacing. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** The height of a plan's card, and of its skeleton. */
export function usePlanHeightClass(): string {
  return useIsCompact() ? 'min-h-14' : 'min-h-[70px]';
}
