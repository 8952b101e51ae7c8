import { listAnimationJobs } from '../../database/animationJobs';
import { listImportedPhotos, listPhotos, savePhotos } from '../../database/photos';
import {
  DERIVED_DIRECTORY,
  getDerivedDirectory,
  getOutputDirectory,
  getRenderCacheDirectory,
  ORIGINALS_DIRECTORY,
  OUTPUTS_DIRECTORY,
  RENDER_CACHE_DIRECTORY,
  THUMBNAILS_DIRECTORY,
} from '../../models/paths';
import { hasFields, isOnPhone } from '../../models/photo';
import { discardFiles, listPaths } from '../fileOperations';
import { removeImportedPhotos } from './photoRecords';

/** Removes the entries of `directory` that are not in `referencedPaths`, and returns the others. */
async function pruneDirectory(files, directory, referencedPaths) {
  const referenced = new Set(referencedPaths);
  const paths = await listPaths(files, directory);
  await discardFiles(
    files,
    paths.filter((path) => !referenced.has(path)),
  );
  return new Set(paths.filter((path) => referenced.has(path)));
}

/** Treats a photo whose original has disappeared, as after a partial restore, as deleted. */
export async function removeRecordsWithoutOriginal({ database, files }) {
  const originalPaths = new Set(await listPaths(files, ORIGINALS_DIRECTORY));
  const photos = await listImportedPhotos(database);
  const missingPhotos = photos.filter((photo) => !originalPaths.has(photo.lfPath));
  if (missingPhotos.length === 0) return;
  await database.transact((transaction) => removeImportedPhotos(transaction, missingPhotos));
}

/** Removes derived files that no photo refers to, and marks missing ones to be rebuilt. */
export async function reconcileDerivedFiles({ database, files }) {
  const photos = await listPhotos(database);
  const importedIds = photos.filter(isOnPhone).map((photo) => photo.id);
  await pruneDirectory(files, RENDER_CACHE_DIRECTORY, importedIds.map(getRenderCacheDirectory));
  const derivedDirectories = await pruneDirectory(
    files,
    DERIVED_DIRECTORY,
    importedIds.map(getDerivedDirectory),
  );
  const thumbnailPaths = await pruneDirectory(
    files,
    THUMBNAILS_DIRECTORY,
    photos.flatMap((photo) => [photo.cameraThumbPath, photo.tilePath]),
  );

  const getExistingPath = (path) => (thumbnailPaths.has(path) ? path : null);
  const changedPhotos = photos.flatMap((photo) => {
    const isDeveloped =
      thumbnailPaths.has(photo.tilePath) && derivedDirectories.has(getDerivedDirectory(photo.id));
    const fields = {
      cameraThumbPath: getExistingPath(photo.cameraThumbPath),
      tilePath: getExistingPath(photo.tilePath),
      tileRevision: isDeveloped ? photo.tileRevision : null,
    };
    return hasFields(photo, fields) ? [] : [{ ...photo, ...fields }];
  });
  await savePhotos(database, changedPhotos);
}

/** Removes each animation file that is no job's `outputPath`. */
export async function removeUnreferencedOutputs({ database, files }) {
  const jobs = await listAnimationJobs(database);
  const jobDirectories = jobs.map((job) => getOutputDirectory(job.photoId));
  const outputPaths = jobs.map((job) => job.outputPath);
  for (const directory of await pruneDirectory(files, OUTPUTS_DIRECTORY, jobDirectories)) {
    await pruneDirectory(files, directory, outputPaths);
  }
}
