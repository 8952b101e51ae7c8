import { listStaleTiles } from '../database/photos';
import { hasFields } from '../models/photo';
import { combineSubscriptions } from '../utils/combineSubscriptions';
import { developPhoto } from './developPhoto';
import { hasCrashedRepeatedly, runWithCrashGuard } from './library/crashGuard';
import { createSerialRunner } from './serialRunner';

/**
 * Develops new imports and re-renders the tiles of edited photos, one at a time. A photo that fails
 * is reported to `onFailure(photoId)` and skipped until it is edited or imported again,
 * or until the next launch. After repeated crashes nothing is developed until a screen has
 * refined a photo.
 */
export function createBackgroundDeveloper(services, onFailure) {
  const { database } = services;
  const failedTiles = new Map();
  let controller = null;

  async function findNextTile() {
    if (await hasCrashedRepeatedly(database)) return undefined;
    // After a failed query, the next change to a photo or an edit tries again.
    const tiles = await listStaleTiles(database).catch(() => []);
    return tiles.find((tile) => !hasFields(failedTiles.get(tile.photoId) ?? {}, tile));
  }

  const requestDevelopment = createSerialRunner(async () => {
    const tile = controller && (await findNextTile());
    if (!tile || !controller) return;
    const { signal } = controller;
    try {
      await runWithCrashGuard(database, () => developPhoto(services, tile, signal));
    } catch (error) {
      if (error.code !== 'cancelled') {
        failedTiles.set(tile.photoId, tile);
        onFailure(tile.photoId);
      }
    }
    requestDevelopment();
  });

  function cancelDevelopment() {
    controller.abort();
    controller = null;
  }

  /** Uses the GPU until the returned function is called, which cancels the photo in progress. */
  function startDeveloping() {
    controller = new AbortController();
    requestDevelopment();
    return combineSubscriptions([
      database.subscribe('photos', requestDevelopment),
      database.subscribe('edits', requestDevelopment),
      cancelDevelopment,
    ]);
  }

  return { startDeveloping };
}
