import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/fake-services';
import { selectLaunchStatus } from '../lifecycle/lifecycle-slice';
import { FREE_ENTITLEMENT } from '../services/billing';
import { createAppStore } from '../store/create-app-store';
import {
  manageRequested,
  purchaseRequested,
  selectIsPro,
} from './billing-slice';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

async function launchStore(services: FakeServices) {
  const { store, startSagas } = createAppStore(services);
  const rootTask = startSagas();
  await advanceTime();
  return { store, rootTask, isPro: () => selectIsPro(store.getState()) };
}

/** Returns the services of a device on which an earlier launch found Pro. */
async function createSubscriberServices(
  expiresAt: string | null = '2027-02-01T00:00:00.000Z',
) {
  const services = createFakeServices();
  services.billing.entitlement = { isPro: true, plan: 'monthly', expiresAt };
  (await launchStore(services)).rootTask.cancel();
  return services;
}

async function returnToForeground({ device }: FakeServices) {
  device.setForeground(false);
  device.setForeground(true);
  await advanceTime();
}

describe('the cache', () => {
  it('holds the entitlement in the keychain, with a format version', async () => {
    const { secureStorage } = await createSubscriberServices();

    expect(secureStorage.items.get('entitlement')).toBe(
      '{"formatVersion":1,"data":{"isPro":true,"plan":"monthly","expiresAt":"2027-02-01T00:00:00.000Z"}}',
    );
  });

  it('lets a subscriber launch with Pro before the store answers', async () => {
    const services = await createSubscriberServices();
    services.billing.storeStatus = 'unresponsive';

    const { store, isPro } = await launchStore(services);

    expect(selectLaunchStatus(store.getState())).toBe('ready');
    expect(isPro()).toBe(true);
  });

  it('is refilled from the store when it is damaged', async () => {
    const services = await createSubscriberServices();
    services.secureStorage.items.set('entitlement', '{"formatVer');

    const { isPro } = await launchStore(services);

    expect(isPro()).toBe(true);
    expect(services.secureStorage.items.get('entitlement')).toContain(
      'monthly',
    );
  });

  it('does not withhold a purchase when the keychain rejects the write', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const services = createFakeServices();
    const { store, isPro } = await launchStore(services);
    services.secureStorage.setItem.mockRejectedValue(new Error('locked'));

    store.dispatch(purchaseRequested('yearly'));
    await advanceTime();

    expect(isPro()).toBe(true);
    warn.mockRestore();
  });
});

describe('a lapsed subscription ends Pro', () => {
  it('at launch, and leaves the keychain', async () => {
    const services = await createSubscriberServices();
    services.billing.entitlement = FREE_ENTITLEMENT;

    const { isPro } = await launchStore(services);

    expect(isPro()).toBe(false);
    expect(services.secureStorage.items.has('entitlement')).toBe(false);
  });

  it('on foreground', async () => {
    const services = await createSubscriberServices();
    const { isPro } = await launchStore(services);
    services.billing.entitlement = FREE_ENTITLEMENT;

    await returnToForeground(services);

    expect(isPro()).toBe(false);
  });

  it('on a store update', async () => {
    const services = await createSubscriberServices();
    const { isPro } = await launchStore(services);

    services.billing.setPro(false);
    await advanceTime();

    expect(isPro()).toBe(false);
  });

  it('when the store’s subscription page closes', async () => {
    const services = await createSubscriberServices();
    const { store, isPro } = await launchStore(services);
    services.billing.entitlement = FREE_ENTITLEMENT;

    store.dispatch(manageRequested());
    await advanceTime();

    expect(isPro()).toBe(false);
  });
});

describe.each(['unavailable', 'unresponsive'] as const)(
  'while the store is %s',
  storeStatus => {
    async function launchAt(time: string, expiresAt?: string | null) {
      const services = await createSubscriberServices(expiresAt);
      services.billing.storeStatus = storeStatus;
      jest.setSystemTime(new Date(time));
      const app = await launchStore(services);
      await advanceTime(15_000);
      return { ...app, services };
    }

    it('Pro stays before its expiry', async () => {
      expect((await launchAt('2027-01-31T23:59:00Z')).isPro()).toBe(true);
    });

    it('Pro ends at its expiry', async () => {
      expect((await launchAt('2027-02-01T00:00:00Z')).isPro()).toBe(false);
    });

    it('Pro without an expiry stays until the store answers', async () => {
      const { isPro, services } = await launchAt('2029-01-01T00:00:00Z', null);
      expect(isPro()).toBe(true);

      services.billing.storeStatus = 'available';
      services.billing.entitlement = FREE_ENTITLEMENT;
      await returnToForeground(services);

      expect(isPro()).toBe(false);
    });
  },
);

it('keeps Pro past its expiry while the store reports it, as in a grace period', async () => {
  const services = await createSubscriberServices('2027-01-09T00:00:00.000Z');

  expect((await launchStore(services)).isPro()).toBe(true);
});

it('finds a subscription when the connection returns', async () => {
  const services = createFakeServices();
  services.billing.setPro(true);
  services.billing.storeStatus = 'unavailable';
  services.network.setOnline(false);
  const { isPro } = await launchStore(services);

  services.billing.storeStatus = 'available';
  services.network.setOnline(true);
  await advanceTime();

  expect(isPro()).toBe(true);
});

it('ignores the result of a refresh that started before a purchase', async () => {
  const services = createFakeServices();
  services.billing.getEntitlement = () =>
    new Promise(resolve => setTimeout(resolve, 1000, FREE_ENTITLEMENT));
  services.billing.purchase = async plan => ({
    isPro: true,
    plan,
    expiresAt: null,
  });
  const { store, isPro } = await launchStore(services);

  store.dispatch(purchaseRequested('yearly'));
  await advanceTime(1000);

  expect(isPro()).toBe(true);
});

it('grants Pro for a purchase that the store charged but reported as failed', async () => {
  const services = createFakeServices();
  const { store, isPro } = await launchStore(services);
  services.billing.purchaseOutcome = 'failed';
  services.billing.entitlement = {
    isPro: true,
    plan: 'yearly',
    expiresAt: null,
  };

  store.dispatch(purchaseRequested('yearly'));
  await advanceTime();

  expect(isPro()).toBe(true);
});
