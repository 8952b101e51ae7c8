import { Gesture } from 'react-native-gesture-handler';

import { getDragViewpoint, getZoom, panCrop, zoomCrop } from '../../models/viewport';

const HOLD_DURATION_MS = 350;
const DRAG_THRESHOLD_POINTS = 8;

/**
 * Tap reports a position in fractions of the view, hold compares and pinch zooms. A drag looks
 * around, or pans once the picture is zoomed.
 */
export function createPictureGesture({ store, motion, size, isEnabled, onTap }) {
  const toFractions = (x, y) => ({ x: x / size.width, y: y / size.height });
  const configureGesture = (gesture, testId) =>
    gesture.runOnJS(true).enabled(isEnabled).withTestId(testId);

  function handleDrag({ changeX, changeY, translationX, translationY, numberOfPointers }) {
    const { crop } = store.getState();
    if (getZoom(crop) > 1) {
      store.setState({ crop: panCrop(crop, toFractions(changeX, changeY)) });
    } else if (numberOfPointers === 1) {
      const drag = { x: translationX / size.width, y: translationY / size.width };
      motion.moveViewpoint(getDragViewpoint(drag));
    }
  }

  function handlePinch({ scaleChange, focalX, focalY }) {
    const { crop } = store.getState();
    store.setState({ crop: zoomCrop(crop, scaleChange, toFractions(focalX, focalY)) });
  }

  const tap = configureGesture(Gesture.Tap(), 'picture-tap')
    .maxDuration(HOLD_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD_POINTS)
    .onStart(({ x, y }) => onTap(toFractions(x, y)));
  const hold = configureGesture(Gesture.LongPress(), 'picture-hold')
    .minDuration(HOLD_DURATION_MS)
    .onStart(() => store.setState({ isComparing: true }))
    .onEnd(() => store.setState({ isComparing: false }));
  const drag = configureGesture(Gesture.Pan(), 'picture-drag')
    .minDistance(DRAG_THRESHOLD_POINTS)
    .averageTouches(true)
    .onChange(handleDrag)
    .onEnd(motion.releaseViewpoint);
  const pinch = configureGesture(Gesture.Pinch(), 'picture-pinch').onChange(handlePinch);

  return Gesture.Race(Gesture.Simultaneous(drag, pinch), hold, tap);
}
