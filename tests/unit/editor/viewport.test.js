import {
  FULL_CROP,
  getDragViewpoint,
  getZoom,
  panCrop,
  toPicturePoint,
  zoomCrop,
} from '../../../models/viewport';

const CENTRE = { x: 0.5, y: 0.5 };

test('zooming keeps the picture still under the fingers', () => {
  const position = { x: 0.25, y: 0.75 };

  expect(toPicturePoint(zoomCrop(FULL_CROP, 2, position), position)).toEqual(position);
});

test('zoom stops at 4', () => {
  expect(getZoom(zoomCrop(FULL_CROP, 100, CENTRE))).toBe(4);
});

test('zooming out from a corner ends at the whole picture', () => {
  const cornerCrop = zoomCrop(FULL_CROP, 4, { x: 1, y: 1 });

  expect(zoomCrop(cornerCrop, 0.01, CENTRE)).toEqual(FULL_CROP);
});

test('panning moves the picture with the finger', () => {
  const crop = zoomCrop(FULL_CROP, 2, CENTRE);

  expect(toPicturePoint(panCrop(crop, { x: 0.25, y: 0 }), { x: 0.75, y: 0.5 })).toEqual(CENTRE);
});

test('panning stops at the edges of the picture', () => {
  expect(panCrop(zoomCrop(FULL_CROP, 2, CENTRE), { x: 5, y: -5 })).toMatchObject({ x: 0, y: 0.5 });
});

test('a long drag stays on the unit circle', () => {
  const { x, y } = getDragViewpoint({ x: 3, y: -4 });

  expect(Math.hypot(x, y)).toBeCloseTo(1);
});
