import { buffers, channel } from 'redux-saga';
import { call, put, race, take, type SagaGenerator } from 'typed-redux-saga';
import type { MediaJobOptions } from '../services/media-engine';
import { callAbortable, getServices } from '../services/saga-effects';
import { createTemporaryPath } from '../storage/temporary-files';
import type { Dub } from './dub';
import { moveToDubDirectory } from './dub-files';
import {
  composeProgressed,
  selectDubById,
  type DubsRootState,
} from './dubs-slice';
import { waitForState } from './wait-for-state';

export interface MediaJob {
  dubId: string;
  extension: string;
  /** The part of the whole compose that the job's progress maps to. */
  percentRange?: [start: number, end: number];
  /** The job is cancelled when this holds or the dub is deleted. */
  isObsolete?(currentDub: Dub): boolean;
  writeFile(outputPath: string, options: MediaJobOptions): Promise<void>;
}

/**
 * Writes one file under a temporary name and moves it into the dub's directory.
 * Returns its path, or null when the job was cancelled.
 */
export function* runMediaJob({
  dubId,
  extension,
  percentRange,
  isObsolete,
  writeFile,
}: MediaJob): SagaGenerator<string | null> {
  const { files } = yield* getServices();
  const temporaryPath = createTemporaryPath(extension);
  const fractions = channel<number>(buffers.sliding(1));
  fractions.put(0);

  function* publishProgress(): SagaGenerator<void> {
    while (true) {
      const fraction = yield* take(fractions);
      if (percentRange) {
        const [start, end] = percentRange;
        const percent = Math.floor(start + (end - start) * fraction);
        yield* put(composeProgressed({ dubId, percent }));
      }
    }
  }

  const { isWritten } = yield* race({
    progress: call(publishProgress),
    obsolete: call(waitForState, (state: DubsRootState) => {
      const dub = selectDubById(state, dubId);
      return !dub || Boolean(isObsolete?.(dub));
    }),
    isWritten: call(() =>
      callAbortable(async signal => {
        await writeFile(temporaryPath, { signal, onProgress: fractions.put });
        return true;
      }),
    ),
  });
  return isWritten
    ? yield* call(moveToDubDirectory, files, dubId, temporaryPath)
    : null;
}
