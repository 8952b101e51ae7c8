import {
  adaptNativeStore,
  QUERY_TIMEOUT_MS,
} from '../../../modules/store-billing/adaptNativeStore';
import {
  createNativeStore,
  createPlaySubscription,
  createStoreError,
} from '../../support/nativeStore';

const PRODUCT_ID = 'pro_yearly';

let nativeStore;
let entitlements;

function mockSubscriptions(subscriptions, isConfirmed = true) {
  nativeStore.querySubscriptions.mockResolvedValue({
    subscriptions: subscriptions.map(createPlaySubscription),
    isConfirmed,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeStore = createNativeStore();
  entitlements = adaptNativeStore(nativeStore, PRODUCT_ID);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['getPrice', 'queryPrice'],
  ['verify', 'querySubscriptions'],
  ['purchase', 'purchaseSubscription'],
  ['manage', 'openSubscriptionSettings'],
])('%s passes the product ID to %s', async (methodName, nativeName) => {
  await entitlements[methodName]();

  expect(nativeStore[nativeName]).toHaveBeenCalledWith(PRODUCT_ID);
});

test.each([
  ['getPrice', 'queryPrice', 'unreachable', 'unreachable'],
  ['getPrice', 'queryPrice', 'refused', 'unavailable'],
  ['verify', 'querySubscriptions', 'refused', 'unreachable'],
  ['purchase', 'purchaseSubscription', 'cancelled', 'cancelled'],
  ['purchase', 'purchaseSubscription', 'unreachable', 'unreachable'],
  ['purchase', 'purchaseSubscription', 'ERR_UNEXPECTED', 'refused'],
  ['restore', 'syncPurchases', 'cancelled', 'cancelled'],
  ['restore', 'syncPurchases', 'refused', 'unreachable'],
])('%s maps a failure of %s with code %s to %s', async (methodName, nativeName, code, status) => {
  nativeStore[nativeName].mockRejectedValue(createStoreError(code));

  expect(await entitlements[methodName]()).toEqual({ status });
});

test.each([
  ['getPrice', 'queryPrice'],
  ['verify', 'querySubscriptions'],
  ['restore', 'querySubscriptions'],
])('%s reports unreachable when %s hangs', async (methodName, nativeName) => {
  nativeStore[nativeName].mockReturnValue(new Promise(() => {}));

  const result = entitlements[methodName]();
  await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unreachable' });
});

test('leaves no timer after a query', async () => {
  await entitlements.verify();

  expect(jest.getTimerCount()).toBe(0);
});

test('returns the price as the store formats it', async () => {
  expect(await entitlements.getPrice()).toEqual({ status: 'available', displayPrice: '€19.99' });
});

test('reports an empty list as notEntitled', async () => {
  expect(await entitlements.verify()).toEqual({ status: 'notEntitled', isConfirmed: true });
});

test('prefers an entitled subscription to a suspended one', async () => {
  mockSubscriptions([{ state: 'suspended' }, { purchaseToken: 'token-2' }]);

  expect(await entitlements.verify()).toMatchObject({
    status: 'entitled',
    purchaseToken: 'token-2',
  });
});

test('concurrent purchases share one purchase sheet', async () => {
  await Promise.all([entitlements.purchase(), entitlements.purchase()]);

  expect(nativeStore.purchaseSubscription).toHaveBeenCalledTimes(1);
});

test('a purchase can follow a cancelled one', async () => {
  nativeStore.purchaseSubscription.mockRejectedValueOnce(createStoreError('cancelled'));
  await entitlements.purchase();

  expect(await entitlements.purchase()).toMatchObject({ status: 'entitled' });
});

test('verifies when the purchase is already owned', async () => {
  nativeStore.purchaseSubscription.mockRejectedValue(createStoreError('alreadyOwned'));
  mockSubscriptions([{}]);

  expect(await entitlements.purchase()).toMatchObject({ status: 'entitled' });
});

test.each([true, false])(
  'restore has isConfirmed %s when syncPurchases returns it',
  async (isSynced) => {
    nativeStore.syncPurchases.mockResolvedValue(isSynced);
    mockSubscriptions([], false);

    expect(await entitlements.restore()).toEqual({ status: 'notEntitled', isConfirmed: isSynced });
  },
);

test('verify never calls syncPurchases, which asks for a password', async () => {
  await entitlements.verify();

  expect(nativeStore.syncPurchases).not.toHaveBeenCalled();
});

test('reports transactions until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = entitlements.onChange(listener);

  nativeStore.emitTransaction();
  unsubscribe();
  nativeStore.emitTransaction();

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('acknowledgement', () => {
  test('follows a purchase', async () => {
    await entitlements.purchase();

    expect(nativeStore.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test.each([{ state: 'pending', isAcknowledged: false }, { isAcknowledged: true }])(
    'is skipped for %j',
    async (subscription) => {
      mockSubscriptions([subscription]);

      await entitlements.verify();

      expect(nativeStore.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  test('does not withhold Pro when it fails', async () => {
    nativeStore.acknowledgePurchase.mockRejectedValue(createStoreError('unreachable'));

    expect(await entitlements.purchase()).toMatchObject({ status: 'entitled' });
  });

  test('is repeated by each verify while the purchase is unacknowledged', async () => {
    mockSubscriptions([{ isAcknowledged: false }]);

    await entitlements.verify();
    await entitlements.verify();

    expect(nativeStore.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});
