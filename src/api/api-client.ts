import createClient, { type Client } from 'openapi-fetch';
import {
  call,
  delay,
  getContext,
  race,
  type SagaGenerator,
} from 'typed-redux-saga';
import type { Network } from '../services/network';
import { callAbortable } from '../services/saga-effects';
import type { paths } from './schema';

export type ApiClient = Client<paths>;

export const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient(
  network: Network,
  installId: string,
): ApiClient {
  return createClient<paths>({
    baseUrl: network.apiUrl,
    fetch: network.fetch,
    headers: { 'X-Install-Id': installId },
  });
}

/** Sends a request. Throws when the API is unreachable or the request times out. */
export function* callApi<Result>(
  sendRequest: (client: ApiClient, signal: AbortSignal) => Promise<Result>,
): SagaGenerator<Result> {
  const client = yield* getContext<ApiClient>('apiClient');
  const { result } = yield* race({
    result: call(() => callAbortable(signal => sendRequest(client, signal))),
    timeout: delay(REQUEST_TIMEOUT_MS),
  });
  if (result === undefined) {
    throw new Error(`The API did not respond within ${REQUEST_TIMEOUT_MS} ms.`);
  }
  return result as Result;
}
