import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectIsPro } from './billing-slice';

/**
 * Returns a function that runs `action` at once for a Pro user. For a free user
 * it opens Paywall, and runs `action` if they return from it with Pro.
 */
export function useProGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const store = useStore<Parameters<typeof selectIsPro>[0]>();

  return useCallback(
    action => {
      if (selectIsPro(store.getState())) {
        action();
        return;
      }
      // A second tap while Paywall opens must not queue a second action.
      if (!navigation.isFocused()) {
        return;
      }
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (selectIsPro(store.getState())) {
          action();
        }
      });
      navigation.navigate('Paywall');
    },
    [navigation, store],
  );
}
