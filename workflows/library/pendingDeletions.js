import { listPhotosById } from '../../database/photos';
import {
  getFileStem,
  getPendingDeletionPath,
  PENDING_DELETION_DIRECTORY,
} from '../../models/paths';
import { isOnPhone } from '../../models/photo';

/** Moves the original of `photo`, if it exists, out of the originals directory. */
export async function moveToPendingDeletion(files, { id, lfPath }) {
  const exists = (await files.getSize(lfPath)) !== null;
  if (exists) await files.move(lfPath, getPendingDeletionPath(id));
}

/**
 * Settles each original that moveToPendingDeletion has moved: it returns if its photo is still on
 * the phone and has no other original, and is removed otherwise. The transaction only excludes
 * other deletions and imports.
 */
export function settlePendingDeletions({ database, files }) {
  return database.transact(async (transaction) => {
    const photoIds = (await files.list(PENDING_DELETION_DIRECTORY)).map(getFileStem);
    const photos = await listPhotosById(transaction, photoIds);
    for (const { id, lfPath } of photos.filter(isOnPhone)) {
      const isMissing = (await files.getSize(lfPath)) === null;
      if (isMissing) await files.move(getPendingDeletionPath(id), lfPath);
    }
    for (const photoId of photoIds) await files.remove(getPendingDeletionPath(photoId));
  });
}
