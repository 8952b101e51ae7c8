import { getEntitlement, updateEntitlement } from '../database/entitlement';
import { deriveEntitlementChanges, getStoreOutcome } from '../models/subscription';

/** Stores what `report` proves, and returns the status to show. */
async function applyStoreReport(database, report) {
  const entitlement = await getEntitlement(database);
  const changes = deriveEntitlementChanges(entitlement, report, Date.now());
  if (changes) await updateEntitlement(database, changes);
  return getStoreOutcome({ ...entitlement, ...changes }, report, Date.now());
}

/** Updates the cached entitlement from the store. An unreachable store leaves it unchanged. */
export async function verifyEntitlement(services) {
  const { database, entitlements } = services;
  const before = await getEntitlement(database);
  const report = await entitlements.verify();
  const after = await getEntitlement(database);
  // A report that was requested before a purchase completed would revoke that purchase.
  const isOutdated =
    before.proActive !== after.proActive || before.proExpiresAt !== after.proExpiresAt;
  return isOutdated ? verifyEntitlement(services) : applyStoreReport(database, report);
}

export async function purchasePro({ database, entitlements }) {
  return applyStoreReport(database, await entitlements.purchase());
}

export async function restorePro({ database, entitlements }) {
  return applyStoreReport(database, await entitlements.restore());
}
