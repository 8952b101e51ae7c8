import { removeAnimationJobsOfPhotos } from '../../database/animationJobs';
import { removeEdits } from '../../database/edits';
import { saveFreeImport } from '../../database/freeImports';
import { findPhotoByIdentity, removePhotos, savePhotos } from '../../database/photos';
import { isOnlyCopy, isOnPhone, toCameraPhoto } from '../../models/photo';

/**
 * Selects the record that a new original belongs to: the camera-only record with the identity of
 * `newPhoto`, or else `newPhoto`. An identity that another original holds stays with that original.
 */
export async function selectRecordForOriginal(transaction, newPhoto) {
  const photo = await findPhotoByIdentity(transaction, newPhoto);
  if (!photo) return newPhoto;
  return isOnPhone(photo) ? { ...newPhoto, cameraFileId: null, wasOnRoll: false } : photo;
}

/** Saves an imported photo together with its free import, if it has one. */
export async function saveImportedPhoto(transaction, photo) {
  await savePhotos(transaction, [photo]);
  if (photo.isFreeImport) await saveFreeImport(transaction, photo);
}

/** Removes what the database holds on imported photos, except the records of those on a roll. */
export async function removeImportedPhotos(transaction, photos) {
  const photoIds = photos.map((photo) => photo.id);
  await removeEdits(transaction, photoIds);
  await removeAnimationJobsOfPhotos(transaction, photoIds);
  await removePhotos(transaction, photos.filter(isOnlyCopy));
  await savePhotos(transaction, photos.filter((photo) => photo.isOnRoll).map(toCameraPhoto));
}
