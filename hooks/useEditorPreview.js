import { useEffect } from 'react';

import { createDefaultEdit } from '../models/edit';
import { getPreviewFrame } from '../models/editorState';

const SETTLE_DELAY_MS = 120;

/** Draws each change of the editor store quickly, and at full quality once changes stop. */
export function useEditorPreview(store, { renderer, isRefined, drawFrame }) {
  // Refinement replaces the depth map and adds the detail layer, so it repeats both effects.
  useEffect(() => {
    if (!renderer) return;
    store.setState({ defaultEdit: createDefaultEdit(renderer.getDepthSummary().defaultFocus) });
  }, [store, renderer, isRefined]);

  useEffect(() => {
    let settleTimer = null;

    function drawState(state) {
      if (!state.isEditLoaded) return;
      const frame = getPreviewFrame(state);
      drawFrame(frame, { isInteractive: true });
      clearTimeout(settleTimer);
      settleTimer = setTimeout(() => drawFrame(frame), SETTLE_DELAY_MS);
    }

    drawState(store.getState());
    const unsubscribe = store.subscribe(drawState);
    return () => {
      unsubscribe();
      clearTimeout(settleTimer);
    };
  }, [store, drawFrame, isRefined]);
}
