import { listFreeImports } from '../database/freeImports';
import { listPhotosOfCamera, removePhotos, savePhotos } from '../database/photos';
import { diffRoll } from '../models/roll';
import { discardFiles } from './fileOperations';

const ROLL_SYNCED_EVENT = 'rollSynced';

/** Calls `listener` with the result of each committed sync. Returns a function that unsubscribes. */
export function onRollSynced(database, listener) {
  return database.subscribe(ROLL_SYNCED_EVENT, listener);
}

/**
 * Applies the connected camera's roll to that camera's records, in one transaction. A listing that
 * fails changes nothing.
 *
 * @returns the photos that are on the roll, newest first.
 */
export async function syncRoll({ camera, crypto, database, files }, { serial, model }) {
  const entries = await camera.listRoll();
  const { rollPhotos, removedPhotos } = await database.transact(async (transaction) => {
    const diff = diffRoll({
      photos: await listPhotosOfCamera(transaction, serial),
      entries,
      camera: { serial, model },
      freeImports: await listFreeImports(transaction),
      createId: crypto.createUuid,
      syncedAt: new Date().toISOString(),
    });
    await removePhotos(transaction, diff.removedPhotos);
    await savePhotos(transaction, diff.savedPhotos);
    const photos = await listPhotosOfCamera(transaction, serial);
    const rollPhotos = photos.filter((photo) => photo.isOnRoll);
    transaction.emitOnCommit(ROLL_SYNCED_EVENT, rollPhotos);
    return { ...diff, rollPhotos };
  });
  await discardFiles(
    files,
    removedPhotos.map((photo) => photo.cameraThumbPath),
  );
  return rollPhotos;
}
