import type { Services } from './services';

export interface RevocableServices {
  services: Services;
  /** Blocks further calls, and resolves once the calls in flight have settled. */
  revoke(): Promise<void>;
}

/**
 * Wraps the services that write to the device. Cancelling a saga stops neither
 * a native write nor an async function that it called; `revoke` covers both.
 * A blocked call never settles, so its caller ends without reporting an error.
 */
export function createRevocableServices(services: Services): RevocableServices {
  const pendingCalls = new Set<Promise<unknown>>();
  let isRevoked = false;

  function trackCall(runCall: () => unknown): unknown {
    if (isRevoked) {
      return new Promise(() => {});
    }
    const result = runCall();
    const pendingCall = Promise.resolve(result);
    const removeCall = (): boolean => pendingCalls.delete(pendingCall);
    pendingCalls.add(pendingCall);
    pendingCall.then(removeCall, removeCall);
    return result;
  }

  function wrapService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get(target, name) {
        const member = Reflect.get(target, name);
        return typeof member === 'function'
          ? (...args: unknown[]) => trackCall(() => member.apply(target, args))
          : member;
      },
    });
  }

  return {
    services: {
      ...services,
      files: wrapService(services.files),
      mediaEngine: wrapService(services.mediaEngine),
      notifications: wrapService(services.notifications),
      secureStorage: wrapService(services.secureStorage),
      storage: wrapService(services.storage),
    },
    async revoke() {
      isRevoked = true;
      await Promise.allSettled([...pendingCalls]);
    },
  };
}
