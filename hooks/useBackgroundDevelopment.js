import { useEffect, useMemo } from 'react';

import { usePhotos } from '../contexts/PhotosContext';
import { useServices } from '../contexts/ServicesContext';
import { createBackgroundDeveloper } from '../workflows/backgroundDeveloper';

/** While `isEnabled`, develops new imports and re-renders the tiles of edited photos. */
export function useBackgroundDevelopment(isEnabled) {
  const services = useServices();
  const { setThumbnailFailed } = usePhotos();
  const developer = useMemo(
    () => createBackgroundDeveloper(services, setThumbnailFailed),
    [services, setThumbnailFailed],
  );

  useEffect(() => (isEnabled ? developer.startDeveloping() : undefined), [developer, isEnabled]);
}
