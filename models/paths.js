// Every relative path that the app stores files under. A path holds only IDs and dates that the app
// generates or formats, never a name from a camera or a file.

export const ORIGINALS_DIRECTORY = 'originals';
export const SIDECARS_DIRECTORY = 'sidecars';
export const PENDING_DELETION_DIRECTORY = 'pending-deletion';
export const SCAN_MARKERS_DIRECTORY = 'scan-markers';
export const THUMBNAILS_DIRECTORY = 'thumbnails';
export const DERIVED_DIRECTORY = 'derived';
export const OUTPUTS_DIRECTORY = 'outputs';
export const RENDER_CACHE_DIRECTORY = 'cache/render';
export const EXPORTS_DIRECTORY = 'cache/exports';
export const TEMPORARY_DIRECTORY = 'cache/tmp';
// expo-document-picker copies picked files here on both platforms.
export const PICKED_FILES_DIRECTORY = 'cache/DocumentPicker';

const FILE_NAME_PREFIX = 'Refocal';
const FILE_NAME_ID_LENGTH = 8;

export function getOriginalPath(photoId) {
  return `${ORIGINALS_DIRECTORY}/${photoId}.lfp`;
}

export function getSidecarPath(photoId) {
  return `${SIDECARS_DIRECTORY}/${photoId}.json`;
}

export function getPendingDeletionPath(photoId) {
  return `${PENDING_DELETION_DIRECTORY}/${photoId}.lfp`;
}

export function getScanMarkerPath(uuid) {
  return `${SCAN_MARKERS_DIRECTORY}/${uuid}`;
}

/** Each thumbnail gets a new `uuid`, because image views cache by URI. */
export function getThumbnailPath(uuid, extension) {
  return `${THUMBNAILS_DIRECTORY}/${uuid}.${extension}`;
}

export function getDerivedDirectory(photoId) {
  return `${DERIVED_DIRECTORY}/${photoId}`;
}

export function getRenderCacheDirectory(photoId) {
  return `${RENDER_CACHE_DIRECTORY}/${photoId}`;
}

export function getOutputDirectory(photoId) {
  return `${OUTPUTS_DIRECTORY}/${photoId}`;
}

export function getTemporaryPath(uuid, extension = 'part') {
  return `${TEMPORARY_DIRECTORY}/${uuid}.${extension}`;
}

/** A readable ASCII name for an ISO time, such as Refocal-20270108-143200 (UTC). */
export function getDatedName(isoTime) {
  const digits = isoTime.replace(/\D/g, '');
  return `${FILE_NAME_PREFIX}-${digits.slice(0, 8)}-${digits.slice(8, 14)}`;
}

function getSharedFileName(photo, uuid, extension) {
  return `${getDatedName(photo.capturedAt)}-${uuid.slice(-FILE_NAME_ID_LENGTH)}.${extension}`;
}

/** A finished animation. It is kept while an AnimationJob has it as `outputPath`. */
export function getOutputPath(photo, uuid, extension) {
  return `${getOutputDirectory(photo.id)}/${getSharedFileName(photo, uuid, extension)}`;
}

/** An exported JPEG or a shared copy of an original. It is kept until the next launch. */
export function getExportPath(photo, uuid, extension) {
  return `${EXPORTS_DIRECTORY}/${getSharedFileName(photo, uuid, extension)}`;
}

/** The name without its extension. For an original or a sidecar, this is the photo's ID. */
export function getFileStem(fileName) {
  return fileName.replace(/(.)\.[^.]*$/, '$1');
}
