import { createPhoto, hasFields, isOnPhone } from './photo';

/** The fields that a roll's entry determines in the record `photo`. */
function getListedFields(photo, entry) {
  const fields = {
    isOnRoll: true,
    wasOnRoll: true,
    listedSizeBytes: entry.sizeBytes ?? null,
    listedSha1: entry.sha1 ?? null,
  };
  return isOnPhone(photo)
    ? { ...fields, state: 'onPhone' }
    : { ...fields, sizeBytes: entry.sizeBytes ?? photo.sizeBytes };
}

/**
 * Compares one camera's records with its complete roll, in time linear in both.
 *
 * @returns {{ savedPhotos, removedPhotos }} the new or changed records, and those to remove.
 */
export function diffRoll({ photos, entries, camera, freeImports, createId, syncedAt }) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const photosByFileId = new Map(photos.map((photo) => [photo.cameraFileId, photo]));

  function createRollPhoto(entry) {
    const identity = { cameraSerial: camera.serial, cameraFileId: entry.id };
    const photo = createPhoto({
      ...identity,
      id: createId(),
      model: camera.model,
      name: entry.name,
      capturedAt: entry.capturedAt ?? syncedAt,
    });
    return { ...photo, isFreeImport: freeImports.some((record) => hasFields(record, identity)) };
  }

  const listedPhotos = [...entriesById.values()].flatMap((entry) => {
    const photo = photosByFileId.get(entry.id) ?? createRollPhoto(entry);
    const fields = getListedFields(photo, entry);
    return hasFields(photo, fields) ? [] : [{ ...photo, ...fields }];
  });
  const unlistedPhotos = photos.filter(
    (photo) => photo.wasOnRoll && !entriesById.has(photo.cameraFileId),
  );
  const deletedFromCamera = unlistedPhotos
    .filter((photo) => photo.state === 'onPhone')
    .map((photo) => ({ ...photo, state: 'deletedFromCamera', isOnRoll: false }));

  return {
    savedPhotos: [...listedPhotos, ...deletedFromCamera],
    removedPhotos: unlistedPhotos.filter((photo) => !isOnPhone(photo)),
  };
}
