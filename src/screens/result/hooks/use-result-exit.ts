import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Dub } from '../../../dubs/dub';
import {
  dubConfirmed,
  dubDeleted,
  editsReverted,
  selectHasUnsavedChanges,
  selectIsConfirmed,
  type DubsRootState,
} from '../../../dubs/dubs-slice';
import type { StackParamList } from '../../../navigation/routes';
import type { ExitSheetsProps } from '../components/ExitSheets';
import { useExitGuard } from '../../../navigation/use-exit-guard';

interface ResultExit {
  isConfirmed: boolean;
  hasUnsavedChanges: boolean;
  sheetProps: ExitSheetsProps;
  saveDub(): void;
  retakeDub(): void;
  requestDiscard(): void;
}

/** The ways out of Result, and what each does to the dub. */
export function useResultExit({ id: dubId, soundRef }: Dub): ResultExit {
  const dispatch = useDispatch();
  const isConfirmed = useSelector((state: DubsRootState) =>
    selectIsConfirmed(state, dubId),
  );
  const hasUnsavedChanges = useSelector((state: DubsRootState) =>
    selectHasUnsavedChanges(state, dubId),
  );
  const { blockedAction, clearBlockedAction, exit } =
    useExitGuard(hasUnsavedChanges);
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);

  function keepAndExit(action: NavigationAction): void {
    exit(action);
    dispatch(dubConfirmed({ dubId }));
  }

  return {
    isConfirmed,
    hasUnsavedChanges,
    sheetProps: {
      isConfirmed,
      blockedAction,
      isDiscardRequested,
      onClose() {
        clearBlockedAction();
        setIsDiscardRequested(false);
      },
      onKeep: keepAndExit,
      onDiscard(action) {
        exit(action);
        dispatch(
          isConfirmed ? editsReverted({ dubId }) : dubDeleted({ dubId }),
        );
      },
    },
    saveDub() {
      const params: StackParamList['Tabs'] = { screen: 'MyDubs' };
      keepAndExit(StackActions.popTo('Tabs', params));
    },
    retakeDub() {
      const params: StackParamList['Camera'] = {
        soundRef,
        replacedDubId: dubId,
      };
      exit(StackActions.replace('Camera', params));
    },
    requestDiscard: () => setIsDiscardRequested(true),
  };
}
