import { listPhotosById } from '../database/photos';
import {
  getDerivedDirectory,
  getOutputDirectory,
  getRenderCacheDirectory,
  getSidecarPath,
} from '../models/paths';
import { isOnPhone } from '../models/photo';
import { discardFiles } from './fileOperations';
import { moveToPendingDeletion, settlePendingDeletions } from './library/pendingDeletions';
import { removeImportedPhotos } from './library/photoRecords';

function getRebuildablePaths({ id }) {
  return [getRenderCacheDirectory(id), getDerivedDirectory(id)];
}

// A free photo's sidecar stays, so that the counter survives the loss of the database.
function getRemainingPaths(photo) {
  return [
    getOutputDirectory(photo.id),
    photo.tilePath,
    photo.isOnRoll ? null : photo.cameraThumbPath,
    photo.isFreeImport ? null : getSidecarPath(photo.id),
  ];
}

// An original leaves its directory before the commit, or a crash after it would index it again.
function commitDeletion({ database, files }, photoIds) {
  return database.transact(async (transaction) => {
    const photos = (await listPhotosById(transaction, photoIds)).filter(isOnPhone);
    for (const photo of photos) await moveToPendingDeletion(files, photo);
    await removeImportedPhotos(transaction, photos);
    return photos;
  });
}

/**
 * Deletes the files and edits of all `photos` from the phone, or of none. A photo that is still on
 * the roll becomes `onCamera`, and any other record is removed. The camera and the counter of free
 * imports are not affected.
 */
export async function deletePhotos(services, photos) {
  const { files } = services;
  const photoIds = photos.map((photo) => photo.id);
  // On a full disk, this frees the space that the transaction needs.
  await discardFiles(files, photos.flatMap(getRebuildablePaths));
  try {
    const deletedPhotos = await commitDeletion(services, photoIds);
    await discardFiles(files, deletedPhotos.flatMap(getRemainingPaths));
  } finally {
    // If this fails, the next launch repeats it.
    await Promise.allSettled([settlePendingDeletions(services)]);
  }
}
