import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../services/services-context';

/** True while the screen has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { device } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => device.subscribeToForeground(setIsForeground), [device]);
  return useIsFocused() && isForeground;
}
