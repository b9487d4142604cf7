import type { Unsubscribe } from './subscription';

export interface Network {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  /** Calls `listener` with the current status, and then on each change. */
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}
