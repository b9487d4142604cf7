import { createStoreBilling } from 'lipcue-native';
import { createBilling } from './billing';

jest.mock('lipcue-native', () => {
  const store = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getActiveSubscriptions: jest.fn(),
    syncPurchases: jest.fn(),
    setUpdateListener: jest.fn(),
  };
  return { createStoreBilling: () => store };
});

const store = jest.mocked(createStoreBilling());
const billing = createBilling();

afterEach(() => jest.resetAllMocks());

it('maps the store’s products to plans', async () => {
  store.getProducts.mockResolvedValue([
    {
      productId: 'com.lipcue.pro.monthly',
      displayPrice: '5,99 €',
      priceMicros: 5_990_000,
    },
  ]);

  expect(await billing.getPlans()).toEqual([
    { id: 'monthly', displayPrice: '5,99 €', priceMicros: 5_990_000 },
  ]);
  expect(store.getProducts).toHaveBeenCalledWith([
    'com.lipcue.pro.yearly',
    'com.lipcue.pro.monthly',
  ]);
});

it('returns the entitlement of a paid purchase', async () => {
  store.purchaseProduct.mockImplementation(async productId => ({
    status: 'purchased',
    subscription: { productId, expiresAtMs: 1_800_000_000_000 },
  }));

  expect(await billing.purchase('yearly')).toEqual({
    isPro: true,
    plan: 'yearly',
    expiresAt: '2027-01-15T08:00:00.000Z',
  });
});

it.each(['pending', 'cancelled'] as const)(
  'reports a %s purchase',
  async status => {
    store.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.purchase('yearly')).toBe(status);
  },
);

it('has no expiry for a Google Play subscription', async () => {
  store.getActiveSubscriptions.mockResolvedValue([
    { productId: 'com.lipcue.pro.monthly' },
  ]);

  expect(await billing.getEntitlement()).toEqual({
    isPro: true,
    plan: 'monthly',
    expiresAt: null,
  });
});

it('grants no Pro for an unknown product', async () => {
  store.getActiveSubscriptions.mockResolvedValue([{ productId: 'other' }]);

  expect(await billing.getEntitlement()).toEqual({
    isPro: false,
    plan: null,
    expiresAt: null,
  });
});

it('does not prompt for a sign-in on a refresh', async () => {
  store.getActiveSubscriptions.mockResolvedValue([]);

  await billing.getEntitlement();

  expect(store.syncPurchases).not.toHaveBeenCalled();
});

it('restores the subscription that a sync brings', async () => {
  store.syncPurchases.mockImplementation(async () => {
    store.getActiveSubscriptions.mockResolvedValue([
      { productId: 'com.lipcue.pro.yearly' },
    ]);
    return true;
  });

  expect(await billing.restore()).toMatchObject({
    isPro: true,
    plan: 'yearly',
  });
});

it('reports a restore whose sign-in was cancelled', async () => {
  store.syncPurchases.mockResolvedValue(false);

  expect(await billing.restore()).toBe('cancelled');
});

it('removes the update listener on unsubscribe', () => {
  const listener = jest.fn();

  billing.subscribeToUpdates(listener)();

  expect(store.setUpdateListener.mock.calls).toEqual([[listener], [undefined]]);
});
