import { createStore } from '../utils/createStore';
import { createPhotoStorage } from './createPhotoStorage';
import { resetCrashGuard } from './library/crashGuard';

const CLOSED_STATE = { renderer: null, error: null, isRefined: false };

/** Keeps a renderer open for `photo` across the GL contexts that the phone creates and destroys. */
export function createRendererSession(services, photo) {
  const { getState, setState, subscribe } = createStore(CLOSED_STATE);
  let controller = null;

  async function runRenderer(gl, signal) {
    function handleError(error) {
      if (!signal.aborted) setState({ renderer: null, error });
    }

    try {
      const storage = await createPhotoStorage(services, photo);
      const renderer = await services.lightField.openRenderer({
        gl,
        storage,
        signal,
        onPreviewError: handleError,
      });
      if (signal.aborted) {
        await renderer.dispose();
        return;
      }
      signal.addEventListener('abort', () => renderer.dispose());
      setState({ renderer });
      await renderer.refine();
      if (!signal.aborted) setState({ isRefined: true });
      await resetCrashGuard(services.database);
    } catch (error) {
      handleError(error);
    }
  }

  /** Stops all use of the previous context before it returns. `gl` is null if there is no new one. */
  function setContext(gl) {
    controller?.abort();
    if (!gl) {
      setState({ renderer: null, isRefined: false });
      return;
    }
    controller = new AbortController();
    setState(CLOSED_STATE);
    runRenderer(gl, controller.signal);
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
    setContext,
    waitForRenderer,
    clearError: () => setState({ error: null }),
  };
}
