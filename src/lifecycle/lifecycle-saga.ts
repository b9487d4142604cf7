import { all, put, select, call, type SagaGenerator } from 'typed-redux-saga';
import { getServices, watchSubscription } from '../services/saga-effects';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
  selectIsOnline,
} from './lifecycle-slice';

function* publishNetworkStatus(isOnline: boolean): SagaGenerator<void> {
  if (isOnline !== (yield* select(selectIsOnline))) {
    yield* put(isOnline ? connectionRestored() : connectionLost());
  }
}

function* publishForegroundStatus(isForeground: boolean): SagaGenerator<void> {
  yield* put(isForeground ? appForegrounded() : appBackgrounded());
}

export function* watchLifecycle(): SagaGenerator<void> {
  const { network, device } = yield* getServices();
  yield* all([
    call(() =>
      watchSubscription(network.subscribeToStatus, publishNetworkStatus),
    ),
    call(() =>
      watchSubscription(device.subscribeToForeground, publishForegroundStatus),
    ),
  ]);
}
