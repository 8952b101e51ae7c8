import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Returns a photo's size in bytes, or null. A real camera's listing has none, so it is queried. */
export function useCameraFileSize({ sizeBytes, cameraFileId }, isCameraConnected) {
  const { camera } = useServices();
  const [queriedSizeBytes, setQueriedSizeBytes] = useState(null);

  useEffect(() => {
    if (sizeBytes || !isCameraConnected) return;
    // Without an answer the size is left out; an import would report the cause.
    camera.getFileSize(cameraFileId).then(setQueriedSizeBytes, () => {});
  }, [camera, cameraFileId, sizeBytes, isCameraConnected]);

  return sizeBytes ?? queriedSizeBytes;
}
