import { createContext, useContext, useEffect, useMemo } from 'react';

import { useStoreValue } from '../hooks/useStoreValue';
import { createPhotoStore } from '../workflows/photoStore';
import { useServices } from './ServicesContext';

const PhotosContext = createContext(null);

export function PhotosProvider({ children }) {
  const services = useServices();
  const store = useMemo(() => createPhotoStore(services), [services]);
  const error = useStoreValue(store, (state) => state.error);

  useEffect(() => store.startObserving(), [store]);

  // The photos no longer match the database, so the error boundary takes over.
  if (error) throw error;
  return <PhotosContext value={store}>{children}</PhotosContext>;
}

/**
 * Returns `photos`, newest first, in which an unchanged record keeps its identity; `isLoading`;
 * `requestThumbnails(visiblePhotoIds)`, which loads those camera thumbnails first; and the Set
 * `failedThumbnailIds`, which `setThumbnailFailed(photoId)` adds to.
 */
export function usePhotos() {
  const store = useContext(PhotosContext);
  const { requestThumbnails, setThumbnailFailed } = store;
  const { photos, isLoading, failedThumbnailIds } = useStoreValue(store, (state) => state);
  return { photos, isLoading, failedThumbnailIds, requestThumbnails, setThumbnailFailed };
}

/** Returns one Photo, or undefined if it has no record. Other photos cause no re-render. */
export function usePhoto(photoId) {
  return useStoreValue(useContext(PhotosContext), (state) => state.photosById.get(photoId));
}
