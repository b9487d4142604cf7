import { buffers, eventChannel, type EventChannel } from 'redux-saga';
import {
  call,
  cancelled,
  getContext,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import type { Services } from './services';
import type { Unsubscribe } from './subscription';

export function* getServices(): SagaGenerator<Services> {
  return yield* getContext<Services>('services');
}

/** Runs `task`, and aborts its signal when the calling saga is cancelled. */
export function* callAbortable<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
): SagaGenerator<Result> {
  const controller = new AbortController();
  try {
    return (yield* call(task, controller.signal)) as Result;
  } finally {
    if (yield* cancelled()) {
      controller.abort();
    }
  }
}

/** Runs `handleEvent` for each event of a service subscription, in order. */
export function* watchSubscription<Event extends NonNullable<unknown>>(
  subscribe: (listener: (event: Event) => void) => Unsubscribe,
  handleEvent: (event: Event) => SagaGenerator<unknown>,
): SagaGenerator<never> {
  const channel: EventChannel<Event> = eventChannel(
    subscribe,
    buffers.expanding(),
  );
  try {
    while (true) {
      yield* handleEvent(yield* take(channel));
    }
  } finally {
    channel.close();
  }
}
