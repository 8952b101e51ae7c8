import { useCallback, useState } from 'react';
import { PixelRatio } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { getErrorCode } from '../utils/errorCodes';
import { createRendererSession } from '../workflows/rendererSession';
import { useLayoutSize } from './useLayoutSize';
import { useStoreValue } from './useStoreValue';

/**
 * Opens a renderer for `photo` on each GL context of `<PhotoSurface {...surfaceProps} />`.
 * `renderer` is null while there is none, such as behind another screen. `drawFrame` changes
 * identity whenever the surface must be drawn again. The photo is fixed for the component's lifetime.
 */
export function usePhotoRenderer(photo) {
  const services = useServices();
  const [session] = useState(() => createRendererSession(services, photo));
  const { renderer, error, isRefined } = useStoreValue(session, (state) => state);
  const [contextKey, setContextKey] = useState(0);
  const [size, handleLayout] = useLayoutSize();

  const drawFrame = useCallback(
    (frame, { isInteractive = false } = {}) => {
      renderer?.requestPreview(frame, {
        width: PixelRatio.getPixelSizeForLayoutSize(size.width),
        height: PixelRatio.getPixelSizeForLayoutSize(size.height),
        isInteractive,
      });
    },
    [renderer, size],
  );

  function reopenRenderer() {
    session.clearError();
    setContextKey((key) => key + 1);
  }

  return {
    renderer,
    errorCode: error && getErrorCode(error),
    isRefined,
    waitForRenderer: session.waitForRenderer,
    drawFrame,
    reopenRenderer,
    surfaceProps: {
      photo,
      contextKey,
      hasSize: size !== null,
      onLayout: handleLayout,
      onContextChange: session.setContext,
    },
  };
}
