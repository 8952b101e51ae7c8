import { getEntitlement } from '../../database/entitlement';
import { hasFreeImport, saveFreeImport } from '../../database/freeImports';
import { getPhoto, listImportedPhotos, removePhotos } from '../../database/photos';
import {
  getDatedName,
  getFileStem,
  getOriginalPath,
  getSidecarPath,
  ORIGINALS_DIRECTORY,
  SIDECARS_DIRECTORY,
} from '../../models/paths';
import { createPhotoFromInfo, toImportedPhoto } from '../../models/photo';
import { getFreeImportsLeft, usesFreeImport } from '../../models/quota';
import { isInvalidFileCode } from '../../utils/errorCodes';
import { discardFiles, openByteSource } from '../fileOperations';
import { saveImportedPhoto, selectRecordForOriginal } from './photoRecords';
import { readSidecar, writeSidecar } from './sidecar';

async function restoreFreeImport(database, sidecar) {
  if (await hasFreeImport(database, sidecar.sensorSha1)) return;
  const entitlement = await getEntitlement(database);
  if (getFreeImportsLeft(entitlement) > 0) await saveFreeImport(database, sidecar);
}

/** Without a sidecar, the import was interrupted before it was counted, so it is counted now. */
async function describeOriginal({ database, files, lightField }, photoId, sidecar) {
  const source = await openByteSource(files, getOriginalPath(photoId));
  const { info, sensorSha1 } = sidecar
    ? { ...sidecar, info: await lightField.readPictureInfo(source) }
    : await lightField.verifyOriginal(source, {});
  const isFreeImport =
    (await hasFreeImport(database, sensorSha1)) ||
    (!sidecar && usesFreeImport(await getEntitlement(database), Date.now()));
  const importedAt = sidecar?.importedAt ?? new Date().toISOString();
  return { info, sensorSha1, sizeBytes: source.sizeBytes, isFreeImport, importedAt };
}

async function indexOriginal(services, photoId, sidecar) {
  const original = await describeOriginal(services, photoId, sidecar);
  const name = getDatedName(original.info.capturedAt ?? original.importedAt);
  const newPhoto = { ...createPhotoFromInfo(photoId, name, original.info), ...sidecar };
  await services.database.transact(async (transaction) => {
    const record =
      (await getPhoto(transaction, photoId)) ??
      (await selectRecordForOriginal(transaction, newPhoto));
    // The original's file name fixes the ID.
    if (record.id !== photoId) await removePhotos(transaction, [record]);
    const photo = toImportedPhoto({ ...record, id: photoId }, original);
    await saveImportedPhoto(transaction, photo);
    if (!sidecar) await writeSidecar(services, photo);
  });
}

/**
 * Adds a record for each original that has none, after an interrupted import or the loss of the
 * database. An original that cannot be indexed stays in place. Resolves to false if another
 * attempt may index more.
 */
export async function indexOriginals(services) {
  const { database, files } = services;
  const indexedIds = new Set((await listImportedPhotos(database)).map((photo) => photo.id));
  async function listUnindexedIds(directory) {
    const photoIds = (await files.list(directory)).map(getFileStem);
    return new Set(photoIds.filter((photoId) => !indexedIds.has(photoId)));
  }

  const originalIds = await listUnindexedIds(ORIGINALS_DIRECTORY);
  const sidecars = new Map();
  for (const photoId of await listUnindexedIds(SIDECARS_DIRECTORY)) {
    const sidecar = await readSidecar(services, photoId);
    sidecars.set(photoId, sidecar);
    if (sidecar?.isFreeImport) await restoreFreeImport(database, sidecar);
    else if (!originalIds.has(photoId)) await discardFiles(files, [getSidecarPath(photoId)]);
  }
  let isComplete = true;
  for (const photoId of originalIds) {
    try {
      await indexOriginal(services, photoId, sidecars.get(photoId));
    } catch (error) {
      if (!isInvalidFileCode(error.code)) isComplete = false;
    }
  }
  return isComplete;
}
