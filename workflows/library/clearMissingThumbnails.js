import { getPhoto, savePhotos } from '../../database/photos';
import { hasFields } from '../../models/photo';

/**
 * Clears a photo's paths to thumbnails that no longer exist. Its tile is then rendered again, and
 * its camera thumbnail downloaded after the next sync.
 */
export function clearMissingThumbnails({ database, files }, photoId) {
  const isMissing = async (path) => path !== null && (await files.getSize(path)) === null;
  return database.transact(async (transaction) => {
    const photo = await getPhoto(transaction, photoId);
    if (!photo) return;
    const fields = {
      ...((await isMissing(photo.cameraThumbPath)) && { cameraThumbPath: null }),
      ...((await isMissing(photo.tilePath)) && { tilePath: null, tileRevision: null }),
    };
    if (!hasFields(photo, fields)) await savePhotos(transaction, [{ ...photo, ...fields }]);
  });
}
