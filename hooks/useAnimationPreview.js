import { useEffect, useRef } from 'react';

import { canRenderAnimation, createMotion, getFramePhases } from '../modules/light-field/animation';

const MS_PER_SECOND = 1000;

/** Calls `onTick(elapsedSeconds)` on every animation frame until the returned function is called. */
function startTicker(onTick) {
  let previousTimeMs;
  let requestId = requestAnimationFrame(function handleAnimationFrame(timeMs) {
    onTick((timeMs - (previousTimeMs ?? timeMs)) / MS_PER_SECOND);
    previousTimeMs = timeMs;
    requestId = requestAnimationFrame(handleAnimationFrame);
  });
  return () => cancelAnimationFrame(requestId);
}

/** While rack points are being chosen, the picture stands still, focused on the first point. */
function getStillFrame({ renderer, edit, options }) {
  const [point] = options.focusMode === 'rack' ? options.rackPoints : [];
  return point ? { ...edit, focus: renderer.getFocusAt(point) } : edit;
}

/**
 * Loops the animation on the surface of `usePhotoRenderer`, at the output's frame rate and without
 * rendering React components. A change of options continues from the current phase.
 */
export function useAnimationPreview(
  { renderer, drawFrame, isRefined },
  { edit, options, isPlaying },
) {
  const phaseRef = useRef(0);

  // Refinement changes the depths that the focus moves between, so isRefined is a dependency.
  useEffect(() => {
    if (!renderer) return undefined;
    const animation = { renderer, edit, options };
    if (!canRenderAnimation(options)) {
      phaseRef.current = 0;
      drawFrame(getStillFrame(animation));
      return undefined;
    }

    const getFrame = createMotion(animation);
    const framePhases = getFramePhases(options);
    let drawnPhase;
    function advancePhase(elapsedSeconds) {
      phaseRef.current = (phaseRef.current + elapsedSeconds / options.durationS) % 1;
      const framePhase = framePhases[Math.floor(phaseRef.current * framePhases.length)];
      if (framePhase === drawnPhase) return;
      drawnPhase = framePhase;
      drawFrame(getFrame(framePhase), { isInteractive: isPlaying });
    }
    advancePhase(0);
    return isPlaying ? startTicker(advancePhase) : undefined;
  }, [renderer, drawFrame, isRefined, edit, options, isPlaying]);
}
