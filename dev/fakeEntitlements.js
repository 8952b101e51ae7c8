const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const YEARLY_PRICE = 19.99;

function createEntitledReport({ expiresAtMs = Date.now() + YEAR_MS, willRenew = true } = {}) {
  return {
    status: 'entitled',
    isConfirmed: true,
    purchaseToken: 'fake-purchase',
    purchasedAtMs: Date.now(),
    expiresAtMs,
    willRenew,
  };
}

/**
 * A store in memory that implements Entitlements (see modules/store-billing), plus `controls`.
 * Like the App Store, it confirms an empty purchase history only on restore, so Pro that the app
 * has cached survives a reload.
 */
export function createFakeEntitlements({ locale = 'en-IE', currency = 'EUR' } = {}) {
  const displayPrice = YEARLY_PRICE.toLocaleString(locale, { style: 'currency', currency });
  const listeners = new Set();
  const heldCalls = new Map();
  let report = { status: 'notEntitled', isConfirmed: false };
  let purchaseOutcome = 'purchased';
  let isReachable = true;

  function defineCall(name, getResult) {
    return async () => {
      await heldCalls.get(name);
      return isReachable ? getResult() : { status: 'unreachable' };
    };
  }

  function completePurchase() {
    if (['cancelled', 'refused'].includes(purchaseOutcome)) return { status: purchaseOutcome };
    const isPending = purchaseOutcome === 'pending';
    report = isPending ? { status: 'pending', isConfirmed: true } : createEntitledReport();
    return report;
  }

  function publishReport(nextReport) {
    report = nextReport;
    listeners.forEach((listener) => listener());
  }

  const controls = {
    /** @param {'purchased' | 'cancelled' | 'refused' | 'pending'} outcome */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    setReachable(isNowReachable) {
      isReachable = isNowReachable;
    },
    grantPro: (options) => publishReport(createEntitledReport(options)),
    expirePro: () => publishReport({ status: 'notEntitled', isConfirmed: true }),
    suspendPro: () => publishReport({ status: 'suspended', isConfirmed: true }),
    approvePendingPurchase() {
      if (report.status !== 'pending') throw new Error(`status is ${report.status}, not pending`);
      publishReport(createEntitledReport());
    },
    /** Blocks every call of the method `name` until the returned function is called. */
    holdCall(name) {
      let releaseCall;
      heldCalls.set(name, new Promise((resolve) => (releaseCall = resolve)));
      return () => releaseCall();
    },
  };

  return {
    getPrice: defineCall('getPrice', () => ({ status: 'available', displayPrice })),
    purchase: defineCall('purchase', completePurchase),
    restore: defineCall('restore', () => ({ ...report, isConfirmed: true })),
    verify: defineCall('verify', () => report),
    async manage() {
      if (!isReachable) throw new Error('isReachable is false');
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    controls,
  };
}
