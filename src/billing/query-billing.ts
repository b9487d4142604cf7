import { call, delay, race, type SagaGenerator } from 'typed-redux-saga';

const BILLING_TIMEOUT_MS = 15_000;

/** Returns undefined when `query` rejects or exceeds `BILLING_TIMEOUT_MS`. */
export function* queryBilling<Result>(
  query: () => Promise<Result>,
): SagaGenerator<Result | undefined> {
  try {
    const { result } = yield* race({
      result: call(query),
      timeout: delay(BILLING_TIMEOUT_MS),
    });
    return result as Result | undefined;
  } catch {
    return undefined;
  }
}
