import { getEntitlement, updateEntitlement } from '../../database/entitlement';
import { createFakeCamera } from '../../dev/fakeCamera';
import { computeSha1 } from '../../dev/scenes/container';
import { importFile } from '../../workflows/importFile';
import { importPhoto } from '../../workflows/importPhoto';
import { syncRoll } from '../../workflows/syncRoll';
import { createPickedFile } from './createTestServices';
import { createSmallPhoto } from './smallRoll';

export const SAMPLE_EDIT = {
  focus: 0.6,
  aperture: 0.5,
  brightness: 0.1,
  contrast: -0.2,
  saturation: -1,
};

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Resolves to the photos of the camera's roll, newest first. */
export async function connectAndSync(services) {
  return syncRoll(services, await services.camera.connect());
}

/** Connects, syncs and imports the newest `photoCount` photos. Resolves to their records. */
export async function importRollPhotos(services, photoCount) {
  const importedPhotos = [];
  for (const photo of (await connectAndSync(services)).slice(0, photoCount)) {
    importedPhotos.push((await importPhoto(services, photo)).photo);
  }
  return importedPhotos;
}

/** Stores a subscription that ends at `expiresAtMs`, without involving the store. */
export function cachePro({ database }, expiresAtMs = Date.now() + YEAR_MS) {
  const proExpiresAt = new Date(expiresAtMs).toISOString();
  return updateEntitlement(database, { proActive: true, proExpiresAt });
}

export async function getFreeImportsUsed({ database }) {
  return (await getEntitlement(database)).freeImportsUsed;
}

/** A photo of a few kilobytes, for tests that render nothing. `options` are createSmallPhoto's. */
export function createTinyPhoto({ model = 'gen1', ...options } = {}) {
  return createSmallPhoto(model, { sensor: { width: 96, height: 64 }, ...options });
}

/** Imports a container from Files. Resolves to `{ photo, isDuplicate }`. */
export function importBytes(services, bytes, name = 'IMG_0001.lfp') {
  return importFile(services, [createPickedFile(name, bytes)]);
}

/** Resolves to the file that the fake camera holds for a Photo. */
export async function readCameraFile({ camera }, photo) {
  const roll = await camera.controls.getRoll();
  return roll.find((entry) => entry.id === photo.cameraFileId).readBytes();
}

/** A fake camera whose roll holds the given results of createTinyPhoto. */
export function createCameraWithPhotos(tinyPhotos, settings) {
  const roll = tinyPhotos.map(({ pictureId, name, capturedAt, containerBytes, preview }) => ({
    id: pictureId,
    name,
    capturedAt,
    sizeBytes: containerBytes.length,
    sha1: computeSha1(containerBytes),
    readBytes: async () => containerBytes,
    readThumb: async () => ({ bytes: preview.bytes, extension: 'jpg' }),
  }));
  return createFakeCamera({ loadRoll: async () => roll, ...settings });
}
