import { listImportedPhotos } from '../database/photos';
import { DERIVED_DIRECTORY, OUTPUTS_DIRECTORY } from '../models/paths';
import { getDirectorySize, listPaths } from './fileOperations';

/** Counts the photos on the phone, and the bytes of their originals, derived files and animations. */
export async function getStorageUsage({ database, files }) {
  const photos = await listImportedPhotos(database);
  let sizeBytes = photos.reduce((total, photo) => total + photo.sizeBytes, 0);
  for (const parentDirectory of [DERIVED_DIRECTORY, OUTPUTS_DIRECTORY]) {
    for (const directory of await listPaths(files, parentDirectory)) {
      sizeBytes += await getDirectorySize(files, directory);
    }
  }
  return { photoCount: photos.length, sizeBytes };
}
