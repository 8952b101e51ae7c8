import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { INITIAL_EDITOR_STATE, getCurrentEdit } from '../models/editorState';
import { createStore } from '../utils/createStore';
import { showErrorToast } from '../utils/toast';
import { createAutosave } from '../workflows/autosave';
import { loadEdit } from '../workflows/loadEdit';

function createEditorStore() {
  const store = createStore(INITIAL_EDITOR_STATE);
  function changeEdit(changes) {
    store.setState({ userEdit: { ...getCurrentEdit(store.getState()), ...changes } });
  }
  return { ...store, changeEdit };
}

/**
 * Returns the store of models/editorState.js, with the photo's edit loaded and autosaved. It lives
 * outside React, so a drag re-renders only the control that it moves.
 */
export function useEditorStore(photoId) {
  const { t } = useLanguage();
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [store] = useState(createEditorStore);
  const handleSaveError = useEffectEvent((error) => showErrorToast(t, error));
  const handleLoadError = useEffectEvent((error) => showBoundary(error));

  useEffect(() => {
    const autosave = createAutosave(services, photoId, (error) => handleSaveError(error));
    let latestEdit = null;

    loadEdit(services, photoId).then(
      (storedEdit) => {
        latestEdit = storedEdit;
        store.setState({ isEditLoaded: true, userEdit: storedEdit });
      },
      (error) => handleLoadError(error),
    );
    const unsubscribe = store.subscribe(({ userEdit }) => {
      if (userEdit === latestEdit) return;
      latestEdit = userEdit;
      autosave.scheduleSave(userEdit);
    });

    return () => {
      unsubscribe();
      autosave.close();
    };
  }, [services, photoId, store]);

  return store;
}
