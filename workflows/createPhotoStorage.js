import { getDerivedDirectory, getOriginalPath, getRenderCacheDirectory } from '../models/paths';
import { openByteSource, writeFileAtomically } from './fileOperations';
import { markRecentlyUsed, writeRenderCache } from './library/renderCache';

// These files can be rebuilt from the original, so a missing file or a full disk only costs time.
const ignoreFailure = () => null;

/** Creates the `storage` that `lightField.openRenderer` takes. Rejects with fileMissing. */
export async function createPhotoStorage(services, photo) {
  const { database, files } = services;
  const derivedDirectory = getDerivedDirectory(photo.id);

  async function readCache(name) {
    const bytes = await files.readBytes(`${getRenderCacheDirectory(photo.id)}/${name}`);
    await markRecentlyUsed(database, photo.id).catch(ignoreFailure);
    return bytes;
  }

  return {
    original: await openByteSource(files, getOriginalPath(photo.id)),
    readDerived: (name) => files.readBytes(`${derivedDirectory}/${name}`).catch(ignoreFailure),
    writeDerived: (name, bytes) =>
      writeFileAtomically(services, `${derivedDirectory}/${name}`, bytes).catch(ignoreFailure),
    readCache: (name) => readCache(name).catch(ignoreFailure),
    writeCache: (name, bytes) =>
      writeRenderCache(services, photo.id, name, bytes).catch(ignoreFailure),
  };
}
