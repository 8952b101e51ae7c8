import { getExportPath } from '../models/paths';
import { withTemporaryFile } from './fileOperations';
import { shareOutput } from './shareOutput';

// Lytro's software expects a raw picture to have its camera's extension.
const ORIGINAL_EXTENSIONS = { gen1: 'lfp', gen2: 'lfr' };

/** Shares a copy of the original under a readable name, so that no other app can alter it. */
export async function shareOriginal(services, photo) {
  const path = getExportPath(photo, photo.id, ORIGINAL_EXTENSIONS[photo.model]);
  await withTemporaryFile(services, async (temporaryPath) => {
    await services.files.copy(photo.lfPath, temporaryPath);
    await services.files.move(temporaryPath, path);
  });
  await shareOutput(services, { path, mimeType: 'application/octet-stream' });
}
