import { savePhotos } from '../../database/photos';
import { openByteSource } from '../fileOperations';
import { moveToPendingDeletion } from '../library/pendingDeletions';

/** Whether an imported photo's original exists, passes verification and holds its sensor data. */
export async function isOriginalIntact({ files, lightField }, photo) {
  try {
    const source = await openByteSource(files, photo.lfPath);
    const { sensorSha1 } = await lightField.verifyOriginal(source, {});
    return sensorSha1 === photo.sensorSha1;
  } catch {
    return false;
  }
}

/**
 * Replaces the original of `photo` with the verified file at `temporaryPath`, and saves the record.
 * A move that overwrites is not atomic, so the damaged file becomes a pending deletion first: it
 * returns after a crash, and the record and its edit stay.
 */
export async function replaceOriginal(files, transaction, photo, temporaryPath) {
  await moveToPendingDeletion(files, photo);
  await files.move(temporaryPath, photo.lfPath);
  await savePhotos(transaction, [photo]);
}
