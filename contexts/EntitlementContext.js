import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

import { getEntitlement } from '../database/entitlement';
import { getFreeImportsLeft, usesFreeImport } from '../models/quota';
import { getPlan } from '../models/subscription';
import { combineSubscriptions } from '../utils/combineSubscriptions';
import { fetchPrice } from '../workflows/price';
import { verifyEntitlement } from '../workflows/subscription';
import { useServices } from './ServicesContext';

/** A longer delay overflows setTimeout, which then fires at once. */
const MAXIMUM_TIMEOUT_MS = 2 ** 31 - 1;

const EntitlementContext = createContext(null);

function createSnapshot(entitlement, nowMs) {
  const plan = getPlan(entitlement, nowMs);
  return {
    entitlement,
    plan,
    isPro: plan === 'pro',
    freeImportsLeft: getFreeImportsLeft(entitlement),
    isNextImportFree: usesFreeImport(entitlement, nowMs),
  };
}

/** Renders from the cached entitlement, and verifies it with the store in the background. */
export function EntitlementProvider({ children }) {
  const services = useServices();
  const [snapshot, setSnapshot] = useState(null);

  const loadSnapshot = useCallback(
    () =>
      getEntitlement(services.database).then(
        (entitlement) => setSnapshot(createSnapshot(entitlement, Date.now())),
        (error) => setSnapshot((previous) => previous ?? { error }),
      ),
    [services],
  );

  const refreshEntitlement = useCallback(() => {
    loadSnapshot();
    // After a failure the cached entitlement stays in force, and the next refresh tries again.
    verifyEntitlement(services).catch(() => {});
  }, [services, loadSnapshot]);

  useEffect(() => {
    const unsubscribe = combineSubscriptions([
      services.database.subscribe('entitlement', loadSnapshot),
      services.entitlements.onChange(refreshEntitlement),
      services.appState.onChange((isActive) => isActive && refreshEntitlement()),
    ]);
    refreshEntitlement();
    fetchPrice(services);
    return unsubscribe;
  }, [services, loadSnapshot, refreshEntitlement]);

  useEffect(() => {
    if (snapshot?.plan !== 'pro') return undefined;
    const remainingMs = Date.parse(snapshot.entitlement.proExpiresAt) - Date.now();
    const timer = setTimeout(refreshEntitlement, Math.min(remainingMs, MAXIMUM_TIMEOUT_MS));
    return () => clearTimeout(timer);
  }, [snapshot, refreshEntitlement]);

  const value = useMemo(
    () => snapshot?.entitlement && { ...snapshot, refreshEntitlement },
    [snapshot, refreshEntitlement],
  );

  if (snapshot?.error) throw snapshot.error;
  return value ? <EntitlementContext value={value}>{children}</EntitlementContext> : null;
}

/** Returns `{ entitlement, plan, isPro, freeImportsLeft, isNextImportFree, refreshEntitlement }`. */
export function useEntitlement() {
  return useContext(EntitlementContext);
}
