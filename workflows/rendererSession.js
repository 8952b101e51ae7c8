import { createStore } from '../utils/createStore';
import { createPhotoStorage } from './createPhotoStorage';

const CLOSED_STATE = { renderer: null, error: null, isRefined: false };

/** Tracks a screen's renderer across the GL contexts that the phone creates and destroys. */
export function createRendererSession(services) {
  const { getState, setState, subscribe } = createStore(CLOSED_STATE);

  async function runRenderer(gl, photo, signal, onPreviewError) {
    const storage = await createPhotoStorage(services, photo);
    const renderer = await services.lightField.openRenderer({
      gl,
      storage,
      signal,
      onPreviewError,
    });
    if (signal.aborted) {
      await renderer.dispose();
      return;
    }
    signal.addEventListener('abort', () => renderer.dispose());
    setState({ renderer });
    await renderer.refine();
    if (!signal.aborted) setState({ isRefined: true });
  }

  /** Opens and refines `photo` on `gl`. Returns the function that closes it. */
  function openRenderer(gl, photo) {
    const controller = new AbortController();
    setState(CLOSED_STATE);
    function handleError(error) {
      if (!controller.signal.aborted) setState({ renderer: null, error });
    }
    runRenderer(gl, photo, controller.signal, handleError).catch(handleError);
    return () => {
      controller.abort();
      setState({ renderer: null, isRefined: false });
    };
  }

  /** An action that resumes after the Paywall waits here for the screen's new context. */
  function waitForRenderer() {
    return new Promise((resolve, reject) => {
      const unsubscribe = subscribe(settlePromise);
      function settlePromise({ renderer, error }) {
        if (!renderer && !error) return;
        unsubscribe();
        if (renderer) resolve(renderer);
        else reject(error);
      }
      settlePromise(getState());
    });
  }

  return {
    getState,
    subscribe,
    openRenderer,
    waitForRenderer,
    reset: () => setState(CLOSED_STATE),
  };
}
