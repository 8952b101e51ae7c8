import { getOriginalPath } from './paths';

const FIELDS_WITHOUT_ORIGINAL = {
  state: 'onCamera',
  importedAt: null,
  lfPath: null,
  sensorSha1: null,
  info: null,
  tilePath: null,
  tileRevision: null,
};

export function isOnPhone(photo) {
  return photo.state !== 'onCamera';
}

/** Whether deleting the photo from the phone leaves no copy on a camera's last known roll. */
export function isOnlyCopy(photo) {
  return isOnPhone(photo) && !photo.isOnRoll;
}

export function hasFields(record, fields) {
  return Object.keys(fields).every((name) => record[name] === fields[name]);
}

/** Orders photos as the queries of database/photos.js do. */
export function compareNewestFirst(first, second) {
  const field = ['capturedAt', 'name', 'id'].find((name) => first[name] !== second[name]);
  if (!field) return 0;
  return first[field] > second[field] ? -1 : 1;
}

/** Creates the record of a photo that is neither imported nor known to be on a roll. */
export function createPhoto({ id, cameraSerial, cameraFileId, model, name, capturedAt }) {
  return {
    ...FIELDS_WITHOUT_ORIGINAL,
    id,
    cameraSerial,
    cameraFileId,
    model,
    name,
    capturedAt,
    isOnRoll: false,
    wasOnRoll: false,
    listedSizeBytes: null,
    listedSha1: null,
    sizeBytes: null,
    isFreeImport: false,
    cameraThumbPath: null,
  };
}

/** Creates the record of a photo whose identity comes from its file's PictureInfo. */
export function createPhotoFromInfo(id, name, { cameraSerial, pictureId, model, capturedAt }) {
  return createPhoto({ id, cameraSerial, cameraFileId: pictureId, model, name, capturedAt });
}

/** The record of an imported photo that turns out to be the roll's `cameraPhoto`. */
export function withRollFieldsOf(photo, cameraPhoto) {
  const { cameraSerial, cameraFileId, listedSizeBytes, listedSha1, cameraThumbPath } = cameraPhoto;
  const rollFields = { cameraSerial, cameraFileId, listedSizeBytes, listedSha1, cameraThumbPath };
  return { ...photo, ...rollFields, state: 'onPhone', isOnRoll: true, wasOnRoll: true };
}

/** The record once its original is stored. The file's metadata overrides the roll's listing. */
export function toImportedPhoto(photo, { info, sensorSha1, sizeBytes, isFreeImport, importedAt }) {
  return {
    ...photo,
    state: 'onPhone',
    model: info.model,
    capturedAt: info.capturedAt ?? photo.capturedAt ?? importedAt,
    lfPath: getOriginalPath(photo.id),
    info,
    sensorSha1,
    sizeBytes,
    isFreeImport,
    importedAt,
  };
}

/** The record of a photo that was deleted from the phone but is still on the roll. */
export function toCameraPhoto(photo) {
  return { ...photo, ...FIELDS_WITHOUT_ORIGINAL };
}
