import { listPhotos } from '../../database/photos';
import { FREE_IMPORT_LIMIT } from '../../models/quota';
import { openByteSource } from '../../workflows/fileOperations';
import { getFreeImportsUsed } from './library';

/**
 * Asserts what must hold whenever no operation is in progress: records and intact originals
 * correspond one to one, the counter covers the free photos, and no temporary file remains.
 * Resolves to all photos.
 */
export async function expectConsistentLibrary(services) {
  const { database, files, lightField } = services;
  const photos = await listPhotos(database);
  const importedPhotos = photos.filter((photo) => photo.lfPath);
  for (const { lfPath, sensorSha1 } of importedPhotos) {
    const original = await lightField.verifyOriginal(await openByteSource(files, lfPath));
    expect(original.sensorSha1).toBe(sensorSha1);
  }
  expect(files.listAllPaths('originals/')).toHaveLength(importedPhotos.length);
  expect(['cache/tmp/', 'pending-deletion/'].flatMap(files.listAllPaths)).toEqual([]);

  const freeImportsUsed = await getFreeImportsUsed(services);
  expect(freeImportsUsed).toBeLessThanOrEqual(FREE_IMPORT_LIMIT);
  const freePhotos = importedPhotos.filter((photo) => photo.isFreeImport);
  expect(freeImportsUsed).toBeGreaterThanOrEqual(freePhotos.length);
  return photos;
}
