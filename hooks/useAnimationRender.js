import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getRenderErrorCode } from '../utils/errorCodes';
import { renderAnimation } from '../workflows/renderAnimation';
import { useExportGate } from './useExportGate';

const IDLE = { status: 'idle' };

/**
 * Runs one render at a time, and cancels it on unmount. `status` is 'idle', 'rendering' (with
 * `fraction`), 'done' (with `output`) or 'failed' (with `errorCode`). `resetRender()` cancels a render
 * or dismisses its result. A change of `options` dismisses a failure.
 */
export function useAnimationRender({ photo, edit, options, waitForRenderer }) {
  const services = useServices();
  const requestExport = useExportGate(photo);
  const [state, setState] = useState(IDLE);
  // A cancelled render must release the encoder before the next one starts.
  const [mutex] = useState(() => new Mutex());
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const resetRender = useCallback(() => {
    controllerRef.current?.abort();
    setState(IDLE);
  }, []);

  async function runJob(signal) {
    const reportState = (nextState) => !signal.aborted && setState(nextState);
    const onProgress = (fraction) => reportState({ status: 'rendering', fraction });
    onProgress(0);
    try {
      const renderer = await waitForRenderer();
      const output = await mutex.runExclusive(() =>
        renderAnimation(services, { photo, edit, options, renderer, signal, onProgress }),
      );
      reportState({ status: 'done', output });
    } catch (error) {
      const errorCode = getRenderErrorCode(error, 'renderInterrupted');
      reportState({ status: 'failed', errorCode, options });
    }
  }

  async function startRender() {
    if (!(await requestExport())) return;
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    await runJob(controllerRef.current.signal);
  }

  const isStaleFailure = state.status === 'failed' && state.options !== options;
  return { ...(isStaleFailure ? IDLE : state), startRender, resetRender };
}
