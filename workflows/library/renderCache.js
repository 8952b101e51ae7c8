import { getSetting, setSetting } from '../../database/settings';
import { getRenderCacheDirectory, RENDER_CACHE_DIRECTORY } from '../../models/paths';
import { getDirectorySize, writeFileAtomically } from '../fileOperations';

const MEBIBYTE = 1024 * 1024;
export const RENDER_CACHE_LIMIT_BYTES = 512 * MEBIBYTE;
// The cache never takes the space that the next few imports need.
const MIN_FREE_BYTES = 512 * MEBIBYTE;
const MAX_CACHED_PHOTO_COUNT = 32;
const RECENT_PHOTOS_SETTING = 'recentPhotoIds';

/** Moves the photo to the front of the eviction order, and returns that order. */
export function markRecentlyUsed(database, photoId) {
  return database.transact(async (transaction) => {
    const storedIds = (await getSetting(transaction, RECENT_PHOTOS_SETTING)) ?? [];
    if (storedIds[0] === photoId) return storedIds;
    const photoIds = [...new Set([photoId, ...storedIds])].slice(0, MAX_CACHED_PHOTO_COUNT);
    await setSetting(transaction, RECENT_PHOTOS_SETTING, photoIds);
    return photoIds;
  });
}

/** Keeps the most recently used photos that fit in `budgetBytes`, and evicts all others. */
async function evictPhotos(files, recentIds, budgetBytes) {
  const evictedIds = new Set(await files.list(RENDER_CACHE_DIRECTORY));
  let usedBytes = 0;
  for (const photoId of recentIds.filter((id) => evictedIds.has(id))) {
    usedBytes += await getDirectorySize(files, getRenderCacheDirectory(photoId));
    if (usedBytes > budgetBytes) break;
    evictedIds.delete(photoId);
  }
  for (const photoId of evictedIds) await files.remove(getRenderCacheDirectory(photoId));
}

/** Stores a cache entry if there is room for it after evicting the least recently used photos. */
export async function writeRenderCache(services, photoId, name, bytes) {
  const { database, files } = services;
  if (bytes.length > RENDER_CACHE_LIMIT_BYTES) return;
  const recentIds = await markRecentlyUsed(database, photoId);
  await evictPhotos(files, recentIds, RENDER_CACHE_LIMIT_BYTES - bytes.length);
  if ((await files.getFreeBytes()) - bytes.length < MIN_FREE_BYTES) return;
  await writeFileAtomically(services, `${getRenderCacheDirectory(photoId)}/${name}`, bytes);
}
