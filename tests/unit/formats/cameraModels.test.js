import {
  CAMERA_MODELS,
  convertFocusToLambda,
  convertLambdaToFocus,
  getExportSize,
} from '../../../modules/light-field/cameraModels';

// Lytro's own reconstruction filters end at this lambda.
const LARGEST_RENDERED_LAMBDA = 45;

describe.each(Object.entries(CAMERA_MODELS))('%s', (model, description) => {
  test('has the same fields as every other model', () => {
    expect(Object.keys(description)).toEqual(Object.keys(CAMERA_MODELS.gen1));
  });

  test('exports in the aspect ratio of its sensor', () => {
    const { exportSize, sensorSize } = description;

    expect(exportSize.width / exportSize.height).toBeCloseTo(sensorSize.width / sensorSize.height);
  });

  test('keeps the Real path inside the usable views', () => {
    expect(description.realPathRadius).toBeLessThan(description.usableViewRadius);
  });

  test('keeps the usable views inside one lenslet', () => {
    expect(description.usableViewRadius).toBeLessThan(description.sensorLayout.pitch / 2);
  });

  test('shifts by (focus - 0.5) * maxShift', () => {
    expect(convertFocusToLambda(0.25, model)).toBe(-0.25 * description.maxShift);
  });

  test.each([-LARGEST_RENDERED_LAMBDA, 0, LARGEST_RENDERED_LAMBDA])(
    'represents lambda %d as a focus',
    (lambda) => {
      expect(convertFocusToLambda(convertLambdaToFocus(lambda, model), model)).toBeCloseTo(lambda);
    },
  );

  test('clamps a lambda beyond the near limit to focus 0', () => {
    expect(convertLambdaToFocus(-1000, model)).toBe(0);
  });
});

test.each([
  ['gen1', 3280, 3280, { width: 1080, height: 1080 }],
  ['gen2', 7728, 5368, { width: 2160, height: 1500 }],
  ['gen1', 820, 400, { width: 270, height: 132 }],
])('exports a %s sensor of %d x %d at %j', (model, width, height, expected) => {
  expect(getExportSize({ model, width, height })).toEqual(expected);
});
