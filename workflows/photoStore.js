import { listPhotos, listPhotosById } from '../database/photos';
import { compareNewestFirst } from '../models/photo';
import { combineSubscriptions } from '../utils/combineSubscriptions';
import { createStore } from '../utils/createStore';
import { createThumbnailLoader } from './library/thumbnailLoader';

/** Replaces the records of `changedIds` with `changedPhotos`; an ID without one was removed. */
function applyChanges(state, changedIds, changedPhotos) {
  const photosById = new Map(state.photosById);
  changedIds.forEach((photoId) => photosById.delete(photoId));
  changedPhotos.forEach((photo) => photosById.set(photo.id, photo));

  const keepsOrder = changedPhotos.every((photo) => {
    const previousPhoto = state.photosById.get(photo.id);
    return previousPhoto && compareNewestFirst(previousPhoto, photo) === 0;
  });
  const photos = keepsOrder
    ? state.photos.map(({ id }) => photosById.get(id)).filter(Boolean)
    : [...photosById.values()].sort(compareNewestFirst);

  const failedIds = [...state.failedThumbnailIds].filter((id) => !photosById.get(id)?.thumbPath);
  const hasSameFailures = failedIds.length === state.failedThumbnailIds.size;
  const failedThumbnailIds = hasSameFailures ? state.failedThumbnailIds : new Set(failedIds);
  return { photos, photosById, failedThumbnailIds };
}

/**
 * Mirrors the photos table in memory and loads missing camera thumbnails. After the first query it
 * reads only the rows that change, so all other records keep their identity.
 */
export function createPhotoStore(services) {
  const { database } = services;
  const { getState, subscribe, setState } = createStore({
    photos: [],
    photosById: new Map(),
    failedThumbnailIds: new Set(),
    isLoading: true,
    error: null,
  });
  const thumbnailLoader = createThumbnailLoader(services, setThumbnailFailed);

  // The database runs queries in order, so a change is applied before any later query resolves.
  async function applyQuery(query, changedIds = []) {
    try {
      const photos = await query;
      setState({ ...applyChanges(getState(), changedIds, photos), isLoading: false });
    } catch (error) {
      setState({ error });
    }
  }

  /** Marks a photo that has no picture to show, until it gets one. */
  function setThumbnailFailed(photoId) {
    const { photosById, failedThumbnailIds } = getState();
    if (photosById.get(photoId)?.thumbPath || failedThumbnailIds.has(photoId)) return;
    setState({ failedThumbnailIds: new Set(failedThumbnailIds).add(photoId) });
  }

  /** Follows the database and the camera until the returned function is called. */
  function startObserving() {
    applyQuery(listPhotos(database));
    return combineSubscriptions([
      database.subscribe('photos', (ids) => applyQuery(listPhotosById(database, ids), ids)),
      thumbnailLoader.startObserving(),
    ]);
  }

  const { requestThumbnails } = thumbnailLoader;
  return { getState, subscribe, requestThumbnails, setThumbnailFailed, startObserving };
}
