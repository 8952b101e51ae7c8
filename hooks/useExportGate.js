import { useEntitlement } from '../contexts/EntitlementContext';
import { canExportPhoto } from '../models/quota';
import { usePaywall } from './usePaywall';

/**
 * Returns `requestExport()`, which opens the Paywall if the quota requires it and resolves to
 * whether `photo` may be exported.
 */
export function useExportGate(photo) {
  const { entitlement } = useEntitlement();
  const requestPro = usePaywall();
  return async () => canExportPhoto(entitlement, photo, Date.now()) || requestPro('export');
}
