import { getDerivedDirectory, getOriginalPath } from '../models/paths';
import { openByteSource, writeFileAtomically } from './fileOperations';
import { openRenderCache } from './library/renderCache';
import { requestScan } from './library/scanSchedule';

// These files can be rebuilt from the original, so a missing file or a full disk only costs time.
const ignoreFailure = () => null;

async function openOriginal(services, photoId) {
  try {
    return await openByteSource(services.files, getOriginalPath(photoId));
  } catch (error) {
    await Promise.allSettled([requestScan(services)]);
    throw error;
  }
}

/** Creates the `storage` that `lightField.openRenderer` takes. Rejects with fileMissing. */
export async function createPhotoStorage(services, photo) {
  const { files } = services;
  const getDerivedPath = (name) => `${getDerivedDirectory(photo.id)}/${name}`;
  const cache = openRenderCache(services, photo.id);
  return {
    original: await openOriginal(services, photo.id),
    readDerived: (name) => files.readBytes(getDerivedPath(name)).catch(ignoreFailure),
    writeDerived: (name, bytes) =>
      writeFileAtomically(services, getDerivedPath(name), bytes).catch(ignoreFailure),
    readCache: (name) => cache.readFile(name).catch(ignoreFailure),
    writeCache: (name, bytes) => cache.writeFile(name, bytes).catch(ignoreFailure),
  };
}
