import { useState } from 'react';

import { useReduceMotion } from './useReduceMotion';

/** Returns `[isPlaying, setIsPlaying]` for a looping picture, which Reduce Motion starts paused. */
export function usePlayback() {
  const isMotionReduced = useReduceMotion();
  const [userChoice, setUserChoice] = useState(null);
  return [userChoice ?? !isMotionReduced, setUserChoice];
}
