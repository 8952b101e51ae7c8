import { useEffect, useMemo } from 'react';
import { Animated, Easing } from 'react-native';

import { getShownFocus } from '../models/editorState';
import { useReduceMotion } from './useReduceMotion';

const FOCUS_EASING = { duration: 300, easing: Easing.out(Easing.cubic), useNativeDriver: false };
const VIEWPOINT_SPRING = { speed: 16, bounciness: 9, useNativeDriver: false };
const CENTRAL_VIEWPOINT = { x: 0, y: 0 };

function createEditorMotion(store, isMotionReduced) {
  const focus = new Animated.Value(0);
  const viewpoint = new Animated.ValueXY(CENTRAL_VIEWPOINT);
  focus.addListener(({ value }) => store.setState({ easedFocus: value }));
  viewpoint.addListener((value) => store.setState({ viewpoint: value }));

  return {
    /** The edit takes `targetFocus` at once, so an export or a save never sees the way there. */
    easeFocus(targetFocus) {
      if (!isMotionReduced) {
        focus.setValue(getShownFocus(store.getState()));
        Animated.timing(focus, { ...FOCUS_EASING, toValue: targetFocus }).start(() =>
          store.setState({ easedFocus: null }),
        );
      }
      store.changeEdit({ focus: targetFocus });
    },

    moveViewpoint: (value) => viewpoint.setValue(value),

    releaseViewpoint() {
      if (isMotionReduced) viewpoint.setValue(CENTRAL_VIEWPOINT);
      else Animated.spring(viewpoint, { ...VIEWPOINT_SPRING, toValue: CENTRAL_VIEWPOINT }).start();
    },

    stopAnimations() {
      focus.stopAnimation();
      viewpoint.stopAnimation();
    },
  };
}

/** Animates the editor store's focus and viewpoint. */
export function useEditorMotion(store) {
  const isMotionReduced = useReduceMotion();
  const motion = useMemo(
    () => createEditorMotion(store, isMotionReduced),
    [store, isMotionReduced],
  );
  useEffect(() => motion.stopAnimations, [motion]);
  return motion;
}
