import { convertFocusToLambda } from '../../../modules/light-field/cameraModels';
import { getFocusAt, getLambdaRange, summarizeDepth } from '../../../modules/light-field/depth';

const SIZE = 300;
const FRAME = { model: 'gen1', focusPoint: null, captureLambda: null };

/** `getPixel(x, y)` takes fractions of the picture and returns `[lambda, confidence = 1]`. */
function createDepth(getPixel) {
  const pixels = new Uint8Array(4 * SIZE * SIZE);
  const view = new DataView(pixels.buffer);
  for (let row = 0; row < SIZE; row += 1) {
    for (let column = 0; column < SIZE; column += 1) {
      const [lambda, confidence = 1] = getPixel((column + 0.5) / SIZE, (row + 0.5) / SIZE);
      const offset = 4 * (row * SIZE + column);
      view.setUint16(offset, (lambda + 128) * 256);
      view.setUint8(offset + 2, confidence * 255);
    }
  }
  return { width: SIZE, height: SIZE, pixels };
}

const { abs } = Math;
const getLambda = (focus) => convertFocusToLambda(focus, FRAME.model);
const getTapLambda = (depth, x, y) => getLambda(getFocusAt(depth, FRAME, { x, y }));
const getDefaultLambda = (depth, frame) =>
  getLambda(summarizeDepth(depth, { ...FRAME, ...frame }).defaultFocus);

const nearLeftFarRight = createDepth((x) => [x < 0.5 ? -6 : 5]);

describe('getFocusAt', () => {
  test.each([
    [0.495, -6],
    [0.505, 5],
  ])('picks the side of an edge that x = %d is on', (x, expectedLambda) => {
    expect(getTapLambda(nearLeftFarRight, x, 0.5)).toBeCloseTo(expectedLambda);
  });

  test('picks a plain object beside a textured one', () => {
    const depth = createDepth((x) => (x < 0.5 ? [-6, 0.11] : [5, 1]));

    expect(getTapLambda(depth, 0.497, 0.5)).toBeCloseTo(-6);
  });

  test('ignores a single outlier under the tap', () => {
    const depth = createDepth((x, y) => [abs(x - 0.502) + abs(y - 0.502) < 0.002 ? -20 : 3]);

    expect(getTapLambda(depth, 0.502, 0.502)).toBeCloseTo(3);
  });

  test('uses the surroundings of an area without confidence', () => {
    const depth = createDepth((x) => (abs(x - 0.5) < 0.1 ? [-20, 0] : [3]));

    expect(getTapLambda(depth, 0.5, 0.5)).toBeCloseTo(3);
  });

  test('treats a point outside the picture as on its border', () => {
    expect(getTapLambda(nearLeftFarRight, 1.2, -0.1)).toBeCloseTo(5);
  });
});

describe('summarizeDepth', () => {
  test('spans the depths of the scene with a margin', () => {
    const { min, max } = summarizeDepth(nearLeftFarRight, FRAME).focusRange;

    expect([min, max].map(getLambda)).toEqual([expect.closeTo(-7.5), expect.closeTo(6.5)]);
  });

  test.each([
    ['a few outliers', (x, y) => [x < 0.04 && y < 0.04 ? -40 : 2]],
    ['a large area without confidence', (x) => (x < 0.8 ? [-40, 0] : [2])],
  ])('leaves %s out of the range', (_, getPixel) => {
    const { focusRange } = summarizeDepth(createDepth(getPixel), FRAME);

    expect(getLambda(focusRange.min)).toBeCloseTo(0.5);
  });

  test('has one histogram peak for each of two equal surfaces', () => {
    const { histogram } = summarizeDepth(nearLeftFarRight, FRAME);

    expect(histogram).toEqual(Array.from({ length: 48 }, (_, bin) => +(bin === 5 || bin === 42)));
  });

  test('gives a usable range for a picture without texture', () => {
    const { focusRange, defaultFocus } = summarizeDepth(
      createDepth(() => [0, 0]),
      FRAME,
    );

    expect(focusRange.min).toBeLessThan(defaultFocus);
    expect(focusRange.max).toBeGreaterThan(defaultFocus);
  });
});

describe('the default focus', () => {
  test('is on a small subject before a large background', () => {
    const depth = createDepth((x, y) => [abs(x - 0.4) < 0.12 && abs(y - 0.5) < 0.12 ? -5 : 6]);

    expect(getDefaultLambda(depth)).toBeCloseTo(-5);
  });

  test('is on the subject, not on the ground that slopes past it', () => {
    const depth = createDepth((x, y) => [abs(x - 0.35) < 0.08 && y < 0.75 ? -5 : 10 - 20 * y]);

    expect(getDefaultLambda(depth)).toBeCloseTo(-5);
  });

  test('is not on a nearer object in a corner', () => {
    const depth = createDepth((x, y) => [x < 0.2 && y > 0.8 ? -12 : 1]);

    expect(getDefaultLambda(depth)).toBeCloseTo(1);
  });

  test('is where the camera was tapped to focus', () => {
    expect(getDefaultLambda(nearLeftFarRight, { focusPoint: { x: 0.9, y: 0.5 } })).toBeCloseTo(5);
  });

  test('is on the object at the depth where the camera focused', () => {
    const depth = createDepth((x) => [x < 0.45 ? -12 : -4]);

    expect(getDefaultLambda(depth, { captureLambda: -4 })).toBeCloseTo(-4);
  });

  test('ignores a capture depth at which the scene is empty', () => {
    expect(getDefaultLambda(nearLeftFarRight, { captureLambda: 0 })).toBeCloseTo(-6);
  });
});

test.each([
  [9, 15],
  [200, 48],
  [null, 48],
  [-500, 6],
])('searches from the near limit, with infinityLambda %p, up to %d', (infinityLambda, max) => {
  expect(getLambdaRange({ model: 'gen1', infinityLambda })).toEqual({ min: -48, max });
});
