import { listPhotosById, savePhotos } from '../../database/photos';
import { getThumbnailPath } from '../../models/paths';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { isRollErrorCode } from '../../utils/errorCodes';
import { discardFiles } from '../fileOperations';
import { createSerialRunner } from '../serialRunner';
import { onRollSynced } from '../syncRoll';

// Each commit re-renders the gallery, so thumbnails that are off screen are committed together.
const OFFSCREEN_BATCH_SIZE = 32;

async function downloadThumbnail({ camera, crypto, files }, photo) {
  const { bytes, extension } = await camera.getThumb(photo.cameraFileId);
  const path = getThumbnailPath(crypto.createUuid(), extension);
  await files.writeBytes(path, bytes);
  return path;
}

/** Records `pathsById` in the photos that still exist. */
function commitThumbnails(database, pathsById) {
  return database.transact(async (transaction) => {
    const photos = await listPhotosById(transaction, [...pathsById.keys()]);
    await savePhotos(
      transaction,
      photos.map((photo) => ({ ...photo, cameraThumbPath: pathsById.get(photo.id) })),
    );
  });
}

/**
 * Downloads the missing thumbnails of the roll that was last synced, one at a time: visible tiles
 * first, then the newest. Each is tried once a sync, and a failure calls `onFailure(photoId)`.
 */
export function createThumbnailLoader(services, onFailure) {
  const { camera, database, files } = services;
  const pendingPhotos = new Map();
  const uncommittedPaths = new Map();
  let visibleIds = [];

  const clearPendingPhotos = () => pendingPhotos.clear();

  function findNextPhoto() {
    const visibleId = visibleIds.find((photoId) => pendingPhotos.has(photoId));
    return pendingPhotos.get(visibleId) ?? pendingPhotos.values().next().value;
  }

  async function loadThumbnail(photo) {
    try {
      uncommittedPaths.set(photo.id, await downloadThumbnail(services, photo));
    } catch (error) {
      if (!camera.getIdentity() || isRollErrorCode(error.code)) clearPendingPhotos();
      else onFailure(photo.id);
    }
    pendingPhotos.delete(photo.id);
  }

  const isBatchVisible = () => visibleIds.some((photoId) => uncommittedPaths.has(photoId));

  async function commitBatch() {
    const pathsById = new Map(uncommittedPaths);
    uncommittedPaths.clear();
    try {
      await commitThumbnails(database, pathsById);
      // A sync that committed just before this batch has listed its photos again.
      pathsById.forEach((path, photoId) => pendingPhotos.delete(photoId));
    } catch {
      pathsById.forEach((path, photoId) => onFailure(photoId));
      await discardFiles(files, [...pathsById.values()]);
    }
  }

  const loadThumbnails = createSerialRunner(async () => {
    for (let photo = findNextPhoto(); photo; photo = findNextPhoto()) {
      await loadThumbnail(photo);
      if (isBatchVisible() || uncommittedPaths.size >= OFFSCREEN_BATCH_SIZE) await commitBatch();
    }
    if (uncommittedPaths.size > 0) await commitBatch();
  });

  function handleRollSynced(rollPhotos) {
    clearPendingPhotos();
    rollPhotos
      .filter((photo) => !photo.cameraThumbPath && !uncommittedPaths.has(photo.id))
      .forEach((photo) => pendingPhotos.set(photo.id, photo));
    loadThumbnails();
  }

  /** Loads thumbnails until the returned function is called. */
  function startObserving() {
    return combineSubscriptions([
      onRollSynced(database, handleRollSynced),
      // Both events make the synced roll obsolete.
      camera.onDisconnect(clearPendingPhotos),
      camera.onPhotoDeleted(clearPendingPhotos),
      clearPendingPhotos,
    ]);
  }

  function requestThumbnails(photoIds) {
    visibleIds = photoIds;
    // An import can delay the next thumbnail, and with it the batch, by minutes.
    if (isBatchVisible()) commitBatch();
  }

  return { requestThumbnails, startObserving };
}
