import { listPhotosById } from '../../database/photos';
import {
  getFileStem,
  getPendingDeletionPath,
  PENDING_DELETION_DIRECTORY,
} from '../../models/paths';
import { isOnPhone } from '../../models/photo';

/**
 * Settles each original that a deletion has moved out of the originals directory: it returns if the
 * deletion did not commit, and is removed if it did. The transaction only excludes other deletions
 * and imports.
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
