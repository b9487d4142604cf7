import { select, take, type SagaGenerator } from 'typed-redux-saga';
import type { DubsRootState } from './dubs-slice';

/** Returns as soon as `predicate` holds, which may be at once. */
export function* waitForState(
  predicate: (state: DubsRootState) => boolean,
): SagaGenerator<void> {
  while (!(yield* select(predicate))) {
    yield* take('*');
  }
}
