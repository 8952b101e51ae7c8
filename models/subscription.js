import { isProActive } from './quota';

/** The shortest time for which a verified Play purchase is trusted offline. */
const MINIMUM_OFFLINE_VALIDITY_MS = 30 * 24 * 60 * 60 * 1000;

const INACTIVE_STATUSES = ['notEntitled', 'suspended', 'pending'];

const toIsoString = (timeMs) => new Date(timeMs).toISOString();

/** Play reports no expiry date, and its purchase time stays at the sign-up after a renewal. */
function estimateExpiryMs(purchasedAtMs, nowMs) {
  const anniversary = new Date(purchasedAtMs);
  do {
    anniversary.setUTCFullYear(anniversary.getUTCFullYear() + 1);
  } while (anniversary.getTime() <= nowMs);
  return Math.max(anniversary.getTime(), nowMs + MINIMUM_OFFLINE_VALIDITY_MS);
}

/** Returns null for a report from a stale cache, which neither extends nor shortens Pro. */
function getExpiryMs(entitlement, report, nowMs) {
  if (report.expiresAtMs) {
    const expiryMs = Math.max(report.expiresAtMs, report.gracePeriodExpiresAtMs ?? 0);
    return expiryMs > nowMs ? expiryMs : null;
  }
  const isNewPurchase = report.purchaseToken !== entitlement.purchaseToken;
  return report.isConfirmed || isNewPurchase ? estimateExpiryMs(report.purchasedAtMs, nowMs) : null;
}

/** Returns the fields of `entitlement` that a StoreReport sets, or null if it proves nothing. */
export function deriveEntitlementChanges(entitlement, report, nowMs) {
  const verification = { storeStatus: report.status, lastVerifiedAt: toIsoString(nowMs) };
  if (INACTIVE_STATUSES.includes(report.status)) {
    return report.isConfirmed ? { ...verification, proActive: false, willRenew: false } : null;
  }
  const expiryMs = report.status === 'entitled' ? getExpiryMs(entitlement, report, nowMs) : null;
  if (expiryMs === null) return null;
  return {
    ...verification,
    proActive: true,
    proExpiresAt: toIsoString(expiryMs),
    isExpiryEstimated: !report.expiresAtMs,
    willRenew: report.willRenew ?? (entitlement.proActive ? entitlement.willRenew : true),
    purchaseToken: report.purchaseToken,
  };
}

/**
 * Returns the status to show after a purchase or restore, given the updated `entitlement`.
 * An answer that only the store's offline cache supports counts as 'unreachable'.
 */
export function getStoreOutcome(entitlement, report, nowMs) {
  const isInconclusive =
    (report.status === 'entitled' && !isProActive(entitlement, nowMs)) ||
    (report.status === 'notEntitled' && !report.isConfirmed);
  return isInconclusive ? 'unreachable' : report.status;
}

/** @returns {'pro' | 'pending' | 'suspended' | 'expired' | 'free'} */
export function getPlan(entitlement, nowMs) {
  if (isProActive(entitlement, nowMs)) return 'pro';
  if (['pending', 'suspended'].includes(entitlement.storeStatus)) return entitlement.storeStatus;
  return entitlement.proExpiresAt ? 'expired' : 'free';
}
