import { useDispatch, useSelector } from 'react-redux';
import type { MediaErrorCode } from '../services/media-engine';
import { getCurrentOutputPath, type Dub } from './dub';
import {
  selectComposeErrorCode,
  selectComposePercent,
  selectDubById,
  type DubsRootState,
} from './dubs-slice';
import {
  exportRequested,
  selectActiveExport,
  type ExportDestination,
} from './export-slice';

export function useDub(dubId: string): Dub | undefined {
  return useSelector((state: DubsRootState) => selectDubById(state, dubId));
}

export function useComposePercent(dubId: string): number {
  return useSelector((state: DubsRootState) =>
    selectComposePercent(state, dubId),
  );
}

/** Returns why the output lacks the latest edits; null unless a compose has failed. */
export function useComposeError(dub: Dub): MediaErrorCode | null {
  const errorCode = useSelector((state: DubsRootState) =>
    selectComposeErrorCode(state, dub.id),
  );
  if (getCurrentOutputPath(dub)) {
    return null;
  }
  // A dub that failed in an earlier launch has no error code.
  return errorCode ?? (dub.status === 'failed' ? 'cancelled' : null);
}

interface ExportControl {
  onPress(): void;
  isLoading: boolean;
  isDisabled: boolean;
}

/** Returns the props of a button that exports the dub with its latest edits. */
export function useExportControl(
  dub: Dub,
  destination: ExportDestination,
): ExportControl {
  const dispatch = useDispatch();
  const activeExport = useSelector(selectActiveExport);
  const isLoading =
    activeExport?.dubId === dub.id && activeExport.destination === destination;
  // One export runs at a time, and a request during another one would be dropped.
  const isBlocked = activeExport !== null && !isLoading;
  return {
    onPress: () => dispatch(exportRequested({ dubId: dub.id, destination })),
    isLoading,
    isDisabled: dub.status === 'failed' || isBlocked,
  };
}
