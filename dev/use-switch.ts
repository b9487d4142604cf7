import { useCallback, useSyncExternalStore } from 'react';
import {
  getSwitch,
  subscribeToSwitch,
  type SwitchName,
  type SwitchValue,
} from './switches';

export function useSwitch<Name extends SwitchName>(
  name: Name,
): SwitchValue<Name> {
  const subscribe = useCallback(
    (listener: () => void) => subscribeToSwitch(name, listener),
    [name],
  );
  return useSyncExternalStore(subscribe, () => getSwitch(name));
}
