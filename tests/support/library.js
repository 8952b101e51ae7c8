import { getEntitlement, updateEntitlement } from '../../database/entitlement';
import { importPhoto } from '../../workflows/importPhoto';
import { syncRoll } from '../../workflows/syncRoll';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Resolves to the photos of the camera's roll, newest first. */
export async function connectAndSync(services) {
  return syncRoll(services, await services.camera.connect());
}

/** Connects, syncs and imports the newest `photoCount` photos. Resolves to their records. */
export async function importRollPhotos(services, photoCount) {
  const importedPhotos = [];
  for (const photo of (await connectAndSync(services)).slice(0, photoCount)) {
    importedPhotos.push((await importPhoto(services, photo)).photo);
  }
  return importedPhotos;
}

/** Stores a subscription that ends at `expiresAtMs`, without involving the store. */
export function cachePro({ database }, expiresAtMs = Date.now() + YEAR_MS) {
  const proExpiresAt = new Date(expiresAtMs).toISOString();
  return updateEntitlement(database, { proActive: true, proExpiresAt });
}

export async function getFreeImportsUsed({ database }) {
  return (await getEntitlement(database)).freeImportsUsed;
}
