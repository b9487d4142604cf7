import { useEffect } from 'react';
import { useServices } from '../../../services/services-context';

export function useKeepAwake(): void {
  const { device } = useServices();
  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);
}
