import { getPhoto } from '../database/photos';
import { createPhoto, isOnPhone } from '../models/photo';
import { AppError } from '../utils/AppError';
import { openByteSource, withTemporaryFile } from './fileOperations';
import { downloadPhoto } from './import/downloadPhoto';
import { assertNotCancelled, checkImportQuota } from './import/importChecks';
import { storeAssembledOriginal, storeOriginal } from './import/storeOriginal';

/**
 * Imports a photo from the connected camera. A failure leaves no file and does not change the
 * counter, and a photo that the quota blocks is not downloaded.
 *
 * @param options `onProgress` receives `{ status, receivedBytes?, totalBytes? }`.
 * @returns {Promise<{ photo, isDuplicate: boolean }>}
 */
export async function importPhoto(services, { id }, { signal, onProgress = () => {} } = {}) {
  const { crypto, database, files, lightField } = services;
  const photo = await getPhoto(database, id);
  if (!photo) throw new AppError('photoNotOnCamera', `Photo ${id} is no longer on the roll`);
  if (isOnPhone(photo)) return { photo, isDuplicate: true };
  await checkImportQuota(database, photo.isFreeImport);

  return withTemporaryFile(services, async (path) => {
    const { metadataBytes } = await downloadPhoto(services, photo, path, { signal, onProgress });
    const source = await openByteSource(files, path);
    const verified = await lightField.verifyOriginal(source, { metadataBytes });
    assertNotCancelled(signal);
    const original = { ...verified, newPhoto: createPhoto({ ...photo, id: crypto.createUuid() }) };
    return verified.containerChunks
      ? storeAssembledOriginal(services, original)
      : storeOriginal(services, path, original);
  });
}
