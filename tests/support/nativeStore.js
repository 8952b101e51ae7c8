/** A subscription as the Kotlin module reports it. */
export function createPlaySubscription(overrides) {
  return {
    state: 'entitled',
    isAcknowledged: true,
    purchaseToken: 'token-1',
    purchasedAtMs: Date.now(),
    willRenew: true,
    ...overrides,
  };
}

export function createStoreError(code) {
  return Object.assign(new Error(`The store failed with code ${code}`), { code });
}

/** Mocks the native StoreBilling module of an online phone whose account has no subscription. */
export function createNativeStore() {
  const listeners = new Set();
  return {
    queryPrice: jest.fn(async () => '€19.99'),
    querySubscriptions: jest.fn(async () => ({ subscriptions: [], isConfirmed: true })),
    purchaseSubscription: jest.fn(async () => ({
      subscriptions: [createPlaySubscription({ isAcknowledged: false })],
      isConfirmed: true,
    })),
    acknowledgePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => false),
    openSubscriptionSettings: jest.fn(async () => {}),
    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitTransaction: () => listeners.forEach((listener) => listener({})),
  };
}
