import { getEdit } from '../database/edits';
import { getPhoto, savePhotos } from '../database/photos';
import { createDefaultEdit } from '../models/edit';
import { getDerivedDirectory, getThumbnailPath } from '../models/paths';
import { isOnPhone } from '../models/photo';
import { createPhotoStorage } from './createPhotoStorage';
import { discardFiles, writeFileAtomically } from './fileOperations';

// A third of the width of the widest phones, which is 1,440 pixels.
const TILE_SHORT_EDGE_PIXELS = 480;

async function renderTile(services, photoId, signal) {
  const storage = await createPhotoStorage(services, { id: photoId });
  const renderer = await services.lightField.openRenderer({ storage, signal, isBackground: true });
  try {
    await renderer.refine();
    const edit =
      (await getEdit(services.database, photoId)) ??
      createDefaultEdit(renderer.getDepthSummary().defaultFocus);
    return await renderer.renderJpeg(edit, { shortEdgePixels: TILE_SHORT_EDGE_PIXELS });
  } finally {
    await renderer.dispose();
  }
}

/** Records the tile, unless the photo was deleted meanwhile. Resolves to the obsolete paths. */
function commitTile(database, photoId, tile) {
  return database.transact(async (transaction) => {
    const photo = await getPhoto(transaction, photoId);
    if (!photo || !isOnPhone(photo)) return [tile.tilePath, getDerivedDirectory(photoId)];
    await savePhotos(transaction, [{ ...photo, ...tile }]);
    return [photo.tilePath];
  });
}

/**
 * Stores a photo's depth map and detail layer if they are missing, and renders its gallery tile.
 *
 * @param staleTile An element of `listStaleTiles`.
 */
export async function developPhoto(services, { photoId, revision }, signal) {
  const { crypto, database, files } = services;
  const { bytes } = await renderTile(services, photoId, signal);
  const tilePath = getThumbnailPath(crypto.createUuid(), 'jpg');
  await writeFileAtomically(services, tilePath, bytes);
  const obsoletePaths = await commitTile(database, photoId, { tilePath, tileRevision: revision });
  await discardFiles(files, obsoletePaths);
}
