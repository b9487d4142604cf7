import { useEffect, useState } from 'react';
import { useServices } from '../services/services-context';

export const LOW_STORAGE_MEGABYTES = 200;

/** Checks at mount and on each return to the app. */
export function useIsStorageLow(): boolean {
  const { device } = useServices();
  const [freeBytes, setFreeBytes] = useState(Infinity);

  useEffect(() => {
    function checkStorage(): void {
      device
        .getFreeStorageBytes()
        .then(setFreeBytes, () => setFreeBytes(Infinity));
    }
    checkStorage();
    return device.subscribeToForeground(
      isForeground => isForeground && checkStorage(),
    );
  }, [device]);

  return freeBytes < LOW_STORAGE_MEGABYTES * 1e6;
}
