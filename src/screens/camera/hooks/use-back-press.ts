import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../services/services-context';

/** Handles Android's Back in place of the navigator. */
export function useBackPress(onBackPress: () => void): void {
  const { device } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(
    () => device.subscribeToBackPress(() => handleBackPress()),
    [device],
  );
}
