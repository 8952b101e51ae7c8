import { getEntitlement } from '../../database/entitlement';
import { RENDER_CACHE_DIRECTORY } from '../../models/paths';
import { canImportPhoto, usesFreeImport } from '../../models/quota';
import { AppError } from '../../utils/AppError';
import { discardFiles } from '../fileOperations';

const REQUIRED_SPACE_FACTOR = 2;

/**
 * Rejects with proRequired unless a photo may be imported.
 *
 * @param {boolean} wasFreeImport Whether this photo has used a free import before.
 * @returns {Promise<boolean>} The photo's `isFreeImport` once imported.
 */
export async function checkImportQuota(database, wasFreeImport) {
  if (wasFreeImport) return true;
  const entitlement = await getEntitlement(database);
  const nowMs = Date.now();
  if (!canImportPhoto(entitlement, nowMs)) {
    throw new AppError(
      'proRequired',
      `freeImportsUsed is ${entitlement.freeImportsUsed} and Pro is inactive`,
    );
  }
  return usesFreeImport(entitlement, nowMs);
}

/** Rejects with notEnoughStorage unless twice `sizeBytes` is free, if need be without the cache. */
export async function ensureFreeSpace(files, sizeBytes) {
  const requiredBytes = REQUIRED_SPACE_FACTOR * sizeBytes;
  if ((await files.getFreeBytes()) >= requiredBytes) return;
  await discardFiles(files, [RENDER_CACHE_DIRECTORY]);
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'notEnoughStorage',
      `Import needs ${requiredBytes} bytes; ${freeBytes} free`,
    );
  }
}

export function assertNotCancelled(signal) {
  if (signal?.aborted) throw new AppError('cancelled', 'The signal of the import was aborted');
}
