import type { FakeServices } from './fakes/fake-services';

/**
 * Returns services whose file, storage and media operations never finish from the
 * one at `killIndex` on, as after the process is killed.
 */
export function killAtOperation(services: FakeServices, killIndex: number) {
  let operationCount = 0;
  const guardMethods = <Service extends object>(
    service: Service,
    methodNames: (keyof Service)[],
  ) => ({
    ...service,
    ...Object.fromEntries(
      methodNames.map(name => [
        name,
        (...args: unknown[]) =>
          operationCount++ < killIndex
            ? (service[name] as Function)(...args)
            : new Promise(() => {}),
      ]),
    ),
  });
  return {
    wasKilled: () => operationCount > killIndex,
    services: {
      ...services,
      files: guardMethods(services.files, [
        'createDirectory',
        'copyFile',
        'moveFile',
        'deletePath',
      ]),
      storage: guardMethods(services.storage, ['setItem', 'removeItem']),
      mediaEngine: guardMethods(services.mediaEngine, [
        'renderVideo',
        'muxAudio',
        'createThumbnail',
      ]),
    },
  };
}
