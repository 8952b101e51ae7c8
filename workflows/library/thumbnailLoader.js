import { listPhotosById, savePhotos } from '../../database/photos';
import { getThumbnailPath } from '../../models/paths';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { discardFiles } from '../fileOperations';
import { createSerialRunner } from '../serialRunner';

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
 * Downloads the connected camera's missing thumbnails one at a time: visible tiles first, then the
 * newest. Each is tried once a connection.
 *
 * @param photoStore Supplies the photos, and records failures with `setThumbnailFailed`.
 */
export function createThumbnailLoader(services, photoStore) {
  const { camera, database, files } = services;
  const attemptedIds = new Set();
  const uncommittedPaths = new Map();
  let visibleIds = [];
  let isEnabled = false;

  function needsThumbnail(photo) {
    const isReachable = photo?.isOnRoll && photo.cameraSerial === camera.getIdentity()?.serial;
    return isReachable && !photo.thumbPath && !attemptedIds.has(photo.id);
  }

  function findNextPhoto() {
    if (!isEnabled) return null;
    const { photos, photosById } = photoStore.getState();
    const visiblePhotos = visibleIds.map((photoId) => photosById.get(photoId));
    return visiblePhotos.find(needsThumbnail) ?? photos.find(needsThumbnail);
  }

  async function loadThumbnail(photo) {
    attemptedIds.add(photo.id);
    try {
      uncommittedPaths.set(photo.id, await downloadThumbnail(services, photo));
    } catch {
      if (camera.getIdentity()) photoStore.setThumbnailFailed(photo.id);
    }
  }

  const isBatchVisible = () => visibleIds.some((photoId) => uncommittedPaths.has(photoId));

  async function commitBatch() {
    const pathsById = new Map(uncommittedPaths);
    uncommittedPaths.clear();
    try {
      await commitThumbnails(database, pathsById);
    } catch {
      pathsById.forEach((path, photoId) => photoStore.setThumbnailFailed(photoId));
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

  function handleConnect() {
    attemptedIds.clear();
    loadThumbnails();
  }

  function stopLoading() {
    isEnabled = false;
  }

  /** Loads thumbnails until the returned function is called. */
  function startObserving() {
    isEnabled = true;
    return combineSubscriptions([
      camera.onConnect(handleConnect),
      photoStore.subscribe(loadThumbnails),
      stopLoading,
    ]);
  }

  function requestThumbnails(photoIds) {
    visibleIds = photoIds;
    // An import can delay the next thumbnail, and with it the batch, by minutes.
    if (isBatchVisible()) commitBatch();
  }

  return { requestThumbnails, startObserving };
}
