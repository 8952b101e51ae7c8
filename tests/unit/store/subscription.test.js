import { deriveEntitlementChanges, getPlan, getStoreOutcome } from '../../../models/subscription';

const NOW_MS = Date.parse('2028-01-01');
const FREE = { proActive: false, proExpiresAt: null, purchaseToken: null, storeStatus: null };
const PRO = {
  proActive: true,
  proExpiresAt: '2028-03-01T00:00:00.000Z',
  purchaseToken: 'token-1',
  storeStatus: 'entitled',
  willRenew: false,
};
const PLAY_REPORT = {
  status: 'entitled',
  isConfirmed: true,
  purchaseToken: 'token-1',
  purchasedAtMs: Date.parse('2027-03-01'),
  willRenew: true,
};
const APP_STORE_REPORT = { ...PLAY_REPORT, expiresAtMs: Date.parse('2028-02-10') };

describe('deriveEntitlementChanges', () => {
  test.each([
    ['2027-03-01', '2028-03-01'],
    ['2028-02-20', '2028-03-21'],
    ['2028-06-01', '2029-03-01'],
  ])('trusts a Play purchase of 2027-03-01, verified on %s, until %s', (today, expectedDate) => {
    expect(deriveEntitlementChanges(FREE, PLAY_REPORT, Date.parse(today))).toMatchObject({
      proActive: true,
      proExpiresAt: `${expectedDate}T00:00:00.000Z`,
      isExpiryEstimated: true,
    });
  });

  test("grants Pro for a new purchase in Play's offline cache", () => {
    const report = { ...PLAY_REPORT, isConfirmed: false };

    expect(deriveEntitlementChanges(FREE, report, NOW_MS)).toMatchObject({ proActive: true });
  });

  test("does not extend a known purchase from Play's offline cache", () => {
    expect(
      deriveEntitlementChanges(PRO, { ...PLAY_REPORT, isConfirmed: false }, NOW_MS),
    ).toBeNull();
  });

  test("takes the App Store's expiry date", () => {
    expect(deriveEntitlementChanges(FREE, APP_STORE_REPORT, NOW_MS)).toMatchObject({
      proActive: true,
      proExpiresAt: '2028-02-10T00:00:00.000Z',
      isExpiryEstimated: false,
      lastVerifiedAt: '2028-01-01T00:00:00.000Z',
    });
  });

  test('extends Pro to the end of a grace period', () => {
    const report = { ...APP_STORE_REPORT, gracePeriodExpiresAtMs: Date.parse('2028-02-26') };

    expect(deriveEntitlementChanges(PRO, report, Date.parse('2028-02-15'))).toMatchObject({
      proExpiresAt: '2028-02-26T00:00:00.000Z',
    });
  });

  test('does not shorten a grace period when an offline report omits its end', () => {
    expect(deriveEntitlementChanges(PRO, APP_STORE_REPORT, Date.parse('2028-02-15'))).toBeNull();
  });

  test('keeps willRenew when a report omits it', () => {
    const report = { ...APP_STORE_REPORT, willRenew: null };

    expect(deriveEntitlementChanges(PRO, report, NOW_MS)).toMatchObject({ willRenew: false });
  });

  test.each(['notEntitled', 'suspended', 'pending'])('ends Pro on a confirmed %s', (status) => {
    expect(deriveEntitlementChanges(PRO, { status, isConfirmed: true }, NOW_MS)).toMatchObject({
      proActive: false,
      storeStatus: status,
    });
  });

  test.each([
    { status: 'notEntitled', isConfirmed: false },
    { status: 'suspended', isConfirmed: false },
    { status: 'pending', isConfirmed: false },
    { status: 'unreachable' },
    { status: 'cancelled' },
    { status: 'refused' },
  ])('changes nothing on %j', (report) => {
    expect(deriveEntitlementChanges(PRO, report, NOW_MS)).toBeNull();
  });
});

describe('getStoreOutcome', () => {
  test('calls an unconfirmed empty list unreachable', () => {
    const report = { status: 'notEntitled', isConfirmed: false };

    expect(getStoreOutcome(FREE, report, NOW_MS)).toBe('unreachable');
  });

  test('calls an entitled report that did not grant Pro unreachable', () => {
    expect(getStoreOutcome(FREE, PLAY_REPORT, NOW_MS)).toBe('unreachable');
  });

  test('keeps an unconfirmed pending status', () => {
    expect(getStoreOutcome(FREE, { status: 'pending', isConfirmed: false }, NOW_MS)).toBe(
      'pending',
    );
  });
});

describe('getPlan', () => {
  test.each([
    ['free', 'before any purchase', FREE],
    ['pro', 'before proExpiresAt', PRO],
    ['expired', 'at proExpiresAt', { ...PRO, proExpiresAt: new Date(NOW_MS).toISOString() }],
    ['expired', 'after a refund', { ...PRO, proActive: false, storeStatus: 'notEntitled' }],
    ['suspended', 'on account hold', { ...PRO, proActive: false, storeStatus: 'suspended' }],
    ['pending', 'before approval', { ...FREE, storeStatus: 'pending' }],
  ])('is %s %s', (expectedPlan, _, entitlement) => {
    expect(getPlan(entitlement, NOW_MS)).toBe(expectedPlan);
  });
});
