import { hasFreeImport } from '../../database/freeImports';
import { findPhotoByIdentity, findPhotoBySensorSha1, removePhotos } from '../../database/photos';
import { getSidecarPath } from '../../models/paths';
import { isOnPhone, toImportedPhoto, withRollFieldsOf } from '../../models/photo';
import { discardFiles, requireFileSize, withTemporaryFile } from '../fileOperations';
import { settlePendingDeletions } from '../library/pendingDeletions';
import { saveImportedPhoto, selectRecordForOriginal } from '../library/photoRecords';
import { withScanMarker } from '../library/scanSchedule';
import { writeSidecar } from '../library/sidecar';
import { checkImportQuota } from './importChecks';
import { isOriginalIntact, replaceOriginal } from './repairOriginal';

/**
 * A file without a picture ID cannot be matched to its camera-only record until that is downloaded
 * too. The two records then become one.
 */
async function mergeWithCameraRecord(transaction, duplicate, identity) {
  const cameraPhoto = await findPhotoByIdentity(transaction, identity);
  if (!cameraPhoto || isOnPhone(cameraPhoto) || duplicate.isOnRoll) return duplicate;
  const photo = withRollFieldsOf(duplicate, cameraPhoto);
  await removePhotos(transaction, [cameraPhoto]);
  await saveImportedPhoto(transaction, photo);
  return photo;
}

async function createImportedRecord(transaction, newPhoto, original) {
  const wasFreeImport = await hasFreeImport(transaction, original.sensorSha1);
  return toImportedPhoto(await selectRecordForOriginal(transaction, newPhoto), {
    ...original,
    isFreeImport: await checkImportQuota(transaction, wasFreeImport),
  });
}

async function commitOriginal(services, temporaryPath, { newPhoto, info, sensorSha1 }) {
  const { database, files } = services;
  const sizeBytes = await requireFileSize(files, temporaryPath);
  const original = { info, sensorSha1, sizeBytes, importedAt: new Date().toISOString() };
  let photo = null;
  let isRepair = false;
  try {
    return await database.transact(async (transaction) => {
      const duplicate = await findPhotoBySensorSha1(transaction, sensorSha1);
      if (duplicate) {
        const mergedPhoto = await mergeWithCameraRecord(transaction, duplicate, newPhoto);
        isRepair = !(await isOriginalIntact(services, duplicate));
        if (!isRepair) return { photo: mergedPhoto, isDuplicate: true };
        const repairedPhoto = { ...mergedPhoto, ...original };
        await replaceOriginal(files, transaction, repairedPhoto, temporaryPath);
        return { photo: repairedPhoto, isDuplicate: false };
      }
      photo = await createImportedRecord(transaction, newPhoto, original);
      await files.move(temporaryPath, photo.lfPath);
      await writeSidecar(services, photo);
      await saveImportedPhoto(transaction, photo);
      return { photo, isDuplicate: false };
    });
  } catch (error) {
    // The sidecar goes first: without its original, it would read as a deleted free photo.
    if (photo) await discardFiles(files, [getSidecarPath(photo.id), photo.lfPath]);
    throw error;
  } finally {
    if (isRepair) await Promise.allSettled([settlePendingDeletions(services)]);
  }
}

/**
 * Moves a verified container from `temporaryPath` into the library. Deduplication, the quota, the
 * record and the counter share one transaction, so concurrent imports cannot exceed the limit.
 * A duplicate replaces the stored original only if that is damaged.
 *
 * @param newPhoto The record to create, unless the library has one with its identity.
 * @returns {Promise<{ photo, isDuplicate: boolean }>}
 */
export function storeOriginal(services, temporaryPath, original) {
  return withScanMarker(services, () => commitOriginal(services, temporaryPath, original));
}

/** Like storeOriginal, for the container that verifyOriginal assembled from a raw and its metadata. */
export function storeAssembledOriginal(services, { containerChunks, ...original }) {
  return withTemporaryFile(services, async (temporaryPath) => {
    for (const chunk of containerChunks) await services.files.appendBytes(temporaryPath, chunk);
    return storeOriginal(services, temporaryPath, original);
  });
}
