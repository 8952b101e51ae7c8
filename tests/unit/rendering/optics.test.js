import {
  createAperture,
  findApertureRadius,
  getBlurRadius,
} from '../../../modules/light-field/rendering/aperture';
import {
  computeOptics,
  getFNumber,
  getSharpFocusRange,
} from '../../../modules/light-field/rendering/optics';
import { convertPointToSensor } from '../../../modules/light-field/rendering/orientation';

const MAX_RADIUS = 3.3;
const OFFSETS = [0, 1, 2, 3].flatMap((ring) =>
  Array.from({ length: 6 * ring || 1 }, (_, index) => {
    const angle = (index * Math.PI) / (3 * ring || 1);
    return [Math.cos(angle), Math.sin(angle)].map((value) => (value * ring * MAX_RADIUS) / 3);
  }),
);
const SCENE = {
  sensorFrame: { model: 'gen1', orientation: 1 },
  depthSummary: { focusRange: { min: 0.4, max: 0.6 } },
  views: { offsets: OFFSETS, width: 379, height: 379, pixelsPerLambda: 0.115 },
};

const computeLens = (frame) => computeOptics(SCENE, { focus: 0.5, aperture: 1, ...frame }).lens;

test.each([
  [0, 1],
  [1, OFFSETS.length],
])('aperture %d uses %d views', (aperture, viewCount) => {
  expect(computeLens({ aperture }).viewSamples).toHaveLength(4 * viewCount);
});

test.each([0.1, 0.25, 0.5, 0.8])('aperture %d blurs in proportion', (aperture) => {
  const radius = findApertureRadius(OFFSETS, aperture, MAX_RADIUS);

  const fraction = getBlurRadius(OFFSETS, radius) / getBlurRadius(OFFSETS, MAX_RADIUS);

  expect(fraction).toBeCloseTo(aperture, 2);
});

test.each([
  [0.3, 0],
  [1.2, -0.9],
  [0, 2],
])('the weights of an aperture at (%d, %d) are centred there', (u, v) => {
  const weights = createAperture(OFFSETS, [u, v], 1.3);

  const getCentroid = (axis) =>
    weights.reduce((sum, weight, index) => sum + weight * OFFSETS[index][axis], 0);
  expect(Math.hypot(getCentroid(0) - u, getCentroid(1) - v)).toBeLessThan(0.005);
});

test('a Real path narrows the aperture', () => {
  const { blurPixelsPerLambda } = computeLens({ pathRadius: 1 });

  expect(blurPixelsPerLambda).toBeLessThan(0.6 * computeLens({}).blurPixelsPerLambda);
});

test('a viewpoint outside the unit disc is moved to its edge', () => {
  expect(computeLens({ viewpoint: { x: 4, y: 0 } })).toEqual(
    computeLens({ viewpoint: { x: 1, y: 0 } }),
  );
});

test('every depth is sharp at aperture 0', () => {
  expect(getSharpFocusRange(SCENE, { focus: 0.3, aperture: 0 })).toEqual({ min: 0, max: 1 });
});

test('halving the aperture doubles the sharp range', () => {
  const getSpan = (aperture) => getSharpFocusRange(SCENE, { focus: 0.5, aperture }).max - 0.5;

  expect(getSpan(0.5) / getSpan(1)).toBeCloseTo(2, 1);
});

test.each([
  [2.2, 1, 2.2],
  [2, 0, 16],
  [null, 1, 2],
])('a lens of f/%s at aperture %d is f/%d', (fNumber, aperture, expected) => {
  expect(getFNumber({ fNumber }, aperture)).toBeCloseTo(expected);
});

// EXIF defines each orientation by the upright sides that the stored first row and column lie on.
test.each([
  [1, 'top', 'left'],
  [2, 'top', 'right'],
  [3, 'bottom', 'right'],
  [4, 'bottom', 'left'],
  [5, 'left', 'top'],
  [6, 'right', 'top'],
  [7, 'right', 'bottom'],
  [8, 'left', 'bottom'],
])(
  'orientation %d has row 0 at the %s and column 0 at the %s',
  (orientation, rowSide, columnSide) => {
    const distances = { left: 0.125, right: 0.875, top: 0.25, bottom: 0.75 };

    expect(convertPointToSensor({ x: distances.left, y: distances.top }, orientation)).toEqual({
      x: distances[columnSide],
      y: distances[rowSide],
    });
  },
);
