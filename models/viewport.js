import { clamp } from '../utils/clamp';

// A crop is the visible part of a picture, and a position is a point of the view. Both are in
// fractions of the width and height.

export const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };

const MAX_ZOOM = 4;
/** The drag, in view widths, that reaches the edge of the recorded viewpoints. */
const FULL_PARALLAX_DRAG = 0.25;

function createCrop(x, y, extent) {
  return { x: clamp(x, 0, 1 - extent), y: clamp(y, 0, 1 - extent), width: extent, height: extent };
}

export function getZoom(crop) {
  return 1 / crop.width;
}

export function toPicturePoint(crop, position) {
  return { x: crop.x + position.x * crop.width, y: crop.y + position.y * crop.height };
}

/** Magnifies by `factor`, keeping the picture still under `position`. */
export function zoomCrop(crop, factor, position) {
  const anchor = toPicturePoint(crop, position);
  const extent = clamp(crop.width / factor, 1 / MAX_ZOOM, 1);
  return createCrop(anchor.x - position.x * extent, anchor.y - position.y * extent, extent);
}

/** Moves the picture with a finger that moved by `offset`. */
export function panCrop(crop, offset) {
  return createCrop(crop.x - offset.x * crop.width, crop.y - offset.y * crop.height, crop.width);
}

/** Maps a drag, in view widths, into the unit disc, so that near objects follow the finger. */
export function getDragViewpoint(drag) {
  const scale = -1 / Math.max(FULL_PARALLAX_DRAG, Math.hypot(drag.x, drag.y));
  return { x: drag.x * scale, y: drag.y * scale };
}
