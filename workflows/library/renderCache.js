import { getSetting, setSetting } from '../../database/settings';
import { getRenderCacheDirectory, RENDER_CACHE_DIRECTORY } from '../../models/paths';
import { discardFiles, writeFileAtomically } from '../fileOperations';

const MEBIBYTE = 1024 * 1024;
const MAX_PHOTO_COUNT = 6;
const MAX_BYTES_PER_PHOTO = 96 * MEBIBYTE;
// The cache never takes the space that the next few imports need.
const MIN_FREE_BYTES = 512 * MEBIBYTE;
const RECENT_PHOTOS_SETTING = 'recentPhotoIds';

/** Makes `photoId` the most recently used photo, and evicts all beyond MAX_PHOTO_COUNT. */
async function retainPhoto({ database, files }, photoId) {
  const cachedIds = await files.list(RENDER_CACHE_DIRECTORY);
  const recentIds = (await getSetting(database, RECENT_PHOTOS_SETTING)) ?? [];
  const otherIds = recentIds.filter((id) => id !== photoId && cachedIds.includes(id));
  const retainedIds = [photoId, ...otherIds].slice(0, MAX_PHOTO_COUNT);
  const evictedIds = cachedIds.filter((id) => !retainedIds.includes(id));
  await discardFiles(files, evictedIds.map(getRenderCacheDirectory));
  await setSetting(database, RECENT_PHOTOS_SETTING, retainedIds);
}

/** One photo's part of the render cache, for the lifetime of one renderer. */
export function openRenderCache(services, photoId) {
  const { files } = services;
  const directory = getRenderCacheDirectory(photoId);
  let isRetained = false;
  let writtenBytes = 0;

  async function retainOnce() {
    if (!isRetained) await retainPhoto(services, photoId);
    isRetained = true;
  }

  return {
    async readFile(name) {
      const bytes = await files.readBytes(`${directory}/${name}`);
      await retainOnce();
      return bytes;
    },
    async writeFile(name, bytes) {
      writtenBytes += bytes.length;
      if (writtenBytes > MAX_BYTES_PER_PHOTO) return;
      await retainOnce();
      if ((await files.getFreeBytes()) < MIN_FREE_BYTES) return;
      await writeFileAtomically(services, `${directory}/${name}`, bytes);
    },
  };
}
