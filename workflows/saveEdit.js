import { upsertEdit } from '../database/edits';
import { clampEdit } from '../models/edit';

/** Stores an Edit. An autosave that arrives after the photo's deletion is dropped. */
export function saveEdit({ database }, photoId, edit) {
  return upsertEdit(database, { ...clampEdit(edit), photoId, updatedAt: new Date().toISOString() });
}
