import { listStaleTiles } from '../database/photos';
import { combineSubscriptions } from '../utils/combineSubscriptions';
import { developPhoto } from './developPhoto';
import { createSerialRunner } from './serialRunner';

/**
 * Develops new imports and re-renders the tiles of edited photos, one at a time. A photo that fails
 * is reported to `onFailure(photoId)` and skipped until its next edit or the next launch.
 */
export function createBackgroundDeveloper(services, onFailure) {
  const { database } = services;
  const failedRevisions = new Map();
  let controller = null;

  async function findNextTile() {
    // After a failed query, the next change to a photo or an edit tries again.
    const tiles = await listStaleTiles(database).catch(() => []);
    return tiles.find(({ photoId, revision }) => failedRevisions.get(photoId) !== revision);
  }

  const requestDevelopment = createSerialRunner(async () => {
    const tile = controller && (await findNextTile());
    if (!tile || !controller) return;
    try {
      await developPhoto(services, tile, controller.signal);
    } catch (error) {
      if (error.code !== 'cancelled') {
        failedRevisions.set(tile.photoId, tile.revision);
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
