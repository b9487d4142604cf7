import { MANIFEST } from '../fixtures/catalog';
import { createFakeEmitter } from './fake-emitter';
import { createFakeVoiceApi } from './fake-voice-api';

type RouteHandler = (request: Request) => Response | Promise<Response>;

/** An API whose `routes`, keyed as `GET /manifest`, a test can replace. */
export function createFakeNetwork() {
  const status = createFakeEmitter<boolean>();
  let isOnline = true;
  const voiceApi = createFakeVoiceApi();
  const routes: Record<string, RouteHandler> = {
    ...voiceApi.routes,
    'GET /manifest': () => Response.json(MANIFEST),
    'GET /media': request => new Response(new URL(request.url).pathname),
  };
  return {
    routes,
    voiceApi,
    apiUrl: 'http://localhost',
    fetch: jest.fn(async (request: Request) => {
      if (!isOnline) {
        throw new TypeError('Network request failed');
      }
      const { pathname } = new URL(request.url);
      const routePath = pathname.startsWith('/media/') ? '/media' : pathname;
      return routes[`${request.method} ${routePath}`](request);
    }),
    subscribeToStatus(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return status.subscribe(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      status.emit(isOnline);
    },
  };
}
