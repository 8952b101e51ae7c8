import { saveEdit } from './saveEdit';

const SAVE_INTERVAL_MS = 400;

/**
 * Saves the latest edit at most once per SAVE_INTERVAL_MS, and at once when the app becomes
 * inactive or the autosave is closed. An edit that could not be saved is tried again then.
 */
export function createAutosave(services, photoId, onError) {
  let unsavedEdit = null;
  let timer = null;

  async function flushEdit() {
    clearTimeout(timer);
    timer = null;
    const edit = unsavedEdit;
    if (!edit) return;
    try {
      await saveEdit(services, photoId, edit);
      if (unsavedEdit === edit) unsavedEdit = null;
    } catch (error) {
      onError(error);
    }
  }

  const unsubscribe = services.appState.onChange(flushEdit);

  return {
    scheduleSave(edit) {
      unsavedEdit = edit;
      timer ??= setTimeout(flushEdit, SAVE_INTERVAL_MS);
    },
    close() {
      unsubscribe();
      return flushEdit();
    },
  };
}
