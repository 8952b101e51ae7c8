import { getEdit } from '../database/edits';

/** Resolves to the photo's stored Edit, or null if it was never edited. */
export function loadEdit({ database }, photoId) {
  return getEdit(database, photoId);
}
