import { getEntitlement, updateEntitlement } from '../database/entitlement';
import { deriveEntitlementChanges, getStoreOutcome } from '../models/subscription';
import { AppError } from '../utils/AppError';

/** Stores what `report` proves, and returns the status to show. */
function applyStoreReport(database, report) {
  return database.transact(async (transaction) => {
    const entitlement = await getEntitlement(transaction);
    const changes = deriveEntitlementChanges(entitlement, report, Date.now());
    if (changes) await updateEntitlement(transaction, changes);
    return getStoreOutcome({ ...entitlement, ...changes }, report, Date.now());
  });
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

/** Opens the store's subscription page, then reads what the user changed there. */
export async function manageSubscription(services) {
  try {
    await services.entitlements.manage();
  } catch (cause) {
    throw new AppError('storePageUnavailable', `manage() failed: ${cause.message}`, { cause });
  }
  await verifyEntitlement(services);
}
