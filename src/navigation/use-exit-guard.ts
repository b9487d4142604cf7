import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

interface ExitGuard {
  /** The navigation that the guard last blocked, until it is cleared. */
  blockedAction: NavigationAction | null;
  clearBlockedAction(): void;
  /** Leaves the screen without the guard. */
  exit(action: NavigationAction): void;
}

/** While `isEnabled`, blocks every way out of the screen except `exit`. */
export function useExitGuard(isEnabled: boolean): ExitGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isExitingRef = useRef(false);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (isExitingRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    blockedAction,
    clearBlockedAction: () => setBlockedAction(null),
    exit(action) {
      if (!isExitingRef.current) {
        isExitingRef.current = true;
        navigation.dispatch(action);
      }
    },
  };
}
