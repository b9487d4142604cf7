import { useEffect, useRef } from 'react';
import { useServices } from '../../../services/services-context';
import { showToast } from '../../../toast/show-toast';

/** Returns a `showToast` that, in the background, waits for the user's return. */
export function useForegroundToast(): typeof showToast {
  const { device } = useServices();
  const isForegroundRef = useRef(true);
  useEffect(
    () =>
      device.subscribeToForeground(isForeground => {
        isForegroundRef.current = isForeground;
      }),
    [device],
  );

  return (type, message) => {
    if (isForegroundRef.current) {
      showToast(type, message);
      return;
    }
    // This subscription outlives the screen, which closes after an interrupted take.
    const unsubscribe = device.subscribeToForeground(isForeground => {
      if (isForeground) {
        unsubscribe();
        showToast(type, message);
      }
    });
  };
}
